import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event, Warning } from '../../api/schema';
import { MissingAlert } from '../../components/alerts/MissingAlert';
import { StaleNotice } from '../../components/alerts/StaleNotice';
import { Header, ListGroup, ListScreen } from '../../components/common';
import { EventRow } from '../../components/home/EventRow';
import { WarningRow } from '../../components/home/Warnings';
import { useRefresh } from '../../hooks/useRefresh';
import { useAlerts } from '../../hooks/useSituation';
import type { RootScreenProps } from '../../navigation/routes';

/** Every row of a list that Home shortens. */
export function AlertListScreen({ route }: RootScreenProps<'AlertList'>): ReactElement {
  const { t } = useTranslation();
  const { municipalityId, listName } = route.params;
  const alerts: (Event | Warning)[] = useAlerts(municipalityId)[listName];
  const refresh = useRefresh(municipalityId);

  if (alerts.length === 0) {
    return <MissingAlert municipalityId={municipalityId} />;
  }
  return (
    <ListScreen
      header={<Header title={t(`home.lists.${listName}`)} />}
      onRefresh={refresh}
      data={alerts}
      renderItem={({ item }) => (
        <ListGroup>
          {'hazard' in item ? (
            <WarningRow warning={item} isUpcoming={listName === 'upcomingWarnings'} />
          ) : (
            <EventRow event={item} />
          )}
        </ListGroup>
      )}
      notice={<StaleNotice municipalityId={municipalityId} />}
    />
  );
}
