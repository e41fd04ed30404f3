import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useRefresh } from '../../hooks/useRefresh';
import { useFreshness } from '../../hooks/useSituation';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../common';

/** Shown above cached alerts that the server has not confirmed recently. */
export function StaleNotice({ municipalityId }: { municipalityId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const { isStale, isOnline, confirmedAt } = useFreshness(municipalityId);
  const [isRefreshing, refresh] = usePendingAction(useRefresh(municipalityId));
  if (!isStale || confirmedAt === null) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon={isOnline ? 'clock-alert-outline' : 'cloud-off-outline'}
      title={t('alerts.staleTitle')}
      message={t('common.lastUpdated', { time: formatTimePhrase('at', confirmedAt) })}
      action={{ label: t(isRefreshing ? 'common.loading' : 'common.retry'), onPress: refresh }}
    />
  );
}
