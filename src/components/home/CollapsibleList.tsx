import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup } from '../common';

const COLLAPSED_ROW_COUNT = 2;

/** Shows its first rows, and the others on request. Renders nothing without rows. */
export function CollapsibleList({
  children: rows,
}: {
  children: ReactElement[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenRowCount = rows.length - COLLAPSED_ROW_COUNT;

  if (rows.length === 0) {
    return null;
  }
  // The button takes the height of a row, so hiding a single one saves nothing.
  if (hiddenRowCount <= 1) {
    return <ListGroup>{rows}</ListGroup>;
  }
  return (
    <ListGroup>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      <Button
        variant="text"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={isExpanded ? t('home.showLess') : t('home.showMore', { hiddenRowCount })}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </ListGroup>
  );
}
