import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AlertListName, useRootNavigation } from '../../navigation/routes';
import { Button, ListGroup } from '../common';

/** A row in force can hold an instruction, so its limit only keeps Home's render time bounded. */
const MAX_ROW_COUNTS: Record<AlertListName, number> = {
  openEvents: 20,
  warningsInForce: 20,
  upcomingWarnings: 2,
  endedEvents: 2,
};

interface AlertGroupProps {
  municipalityId: string;
  listName: AlertListName;
  children: ReactElement[];
}

/** The first rows of a list, and a button that opens all of it. Renders nothing without rows. */
export function AlertGroup({
  municipalityId,
  listName,
  children: rows,
}: AlertGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const maxRowCount = MAX_ROW_COUNTS[listName];
  const hiddenRowCount = rows.length - maxRowCount;

  if (rows.length === 0) {
    return null;
  }
  // The button takes the height of a row, so hiding a single one saves nothing.
  if (hiddenRowCount <= 1) {
    return <ListGroup>{rows}</ListGroup>;
  }
  return (
    <ListGroup>
      {rows.slice(0, maxRowCount)}
      <Button
        variant="text"
        label={t('home.showMore', { hiddenRowCount })}
        onPress={() => navigation.navigate('AlertList', { municipalityId, listName })}
      />
    </ListGroup>
  );
}
