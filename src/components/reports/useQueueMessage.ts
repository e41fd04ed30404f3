import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { useIsOnline } from '../../hooks/useSystem';
import { useFormatters } from '../../i18n/useFormatters';
import { type OwnReport, selectRateLimitEnd } from '../../store/reportSelectors';

/** Why the server does not have `report` yet, or null when it has it or is receiving it. */
export function useQueueMessage(report: OwnReport): string | null {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const isOnline = useIsOnline();
  const rateLimitEnd = useAppSelector(selectRateLimitEnd);

  if (report.failure !== null) {
    return t(`reports.failure.${report.failure}`);
  }
  if (report.status !== 'queued') {
    return null;
  }
  if (rateLimitEnd !== null) {
    const roundedEnd = Math.ceil(rateLimitEnd / millisecondsInMinute) * millisecondsInMinute;
    return t('reports.queue.rateLimited', { time: formatTimePhrase('until', roundedEnd) });
  }
  return t(isOnline ? 'reports.queue.unreachable' : 'reports.queue.offline');
}
