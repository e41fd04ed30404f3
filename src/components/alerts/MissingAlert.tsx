import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useFreshness } from '../../hooks/useSituation';
import { createHomeParams, useRootNavigation } from '../../navigation/routes';
import { EmergencyCall, EmptyState, ErrorState, Header, Screen, SkeletonList } from '../common';

interface MissingAlertProps {
  municipalityId: string;
}

/** A notification can arrive before its snapshot, so only a new poll proves that an alert is gone. */
function LookupStatus({ municipalityId }: MissingAlertProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { snapshots } = useRuntime();
  const { isStale } = useFreshness(municipalityId);
  const [isPolling, setIsPolling] = useState(true);

  useEffect(() => {
    if (isPolling) {
      void snapshots.refreshMunicipality(municipalityId).then(() => setIsPolling(false));
    }
  }, [snapshots, municipalityId, isPolling]);

  if (isPolling) {
    return <SkeletonList />;
  }
  if (isStale) {
    return <ErrorState onRetry={() => setIsPolling(true)} />;
  }
  return (
    <EmptyState
      icon="history"
      tone="neutral"
      title={t('alerts.missing.title')}
      message={t('alerts.missing.message')}
      action={{
        label: t('alerts.missing.action'),
        onPress: () => navigation.popTo('Tabs', createHomeParams()),
      }}
    />
  );
}

/** The detail screen of an event or a warning that the cached snapshot does not hold. */
export function MissingAlert({ municipalityId }: MissingAlertProps): ReactElement {
  return (
    <Screen header={<Header />} footer={<EmergencyCall />}>
      <LookupStatus municipalityId={municipalityId} />
    </Screen>
  );
}
