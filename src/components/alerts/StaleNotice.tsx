import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks/useRefresh';
import { useFreshness } from '../../hooks/useSituation';
import { ConnectionNotice } from '../common';

/** Shown above cached alerts that the server has not confirmed recently. */
export function StaleNotice({ municipalityId }: { municipalityId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { isStale, confirmedAt } = useFreshness(municipalityId);
  const refresh = useRefresh(municipalityId);
  if (!isStale) {
    return null;
  }
  return (
    <ConnectionNotice title={t('alerts.staleTitle')} updatedAt={confirmedAt} onRetry={refresh} />
  );
}
