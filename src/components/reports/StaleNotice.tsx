import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useSystem';
import type { Timestamp } from '../../i18n/formatTime';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../common';

interface StaleNoticeProps {
  updatedAt?: Timestamp | null;
  onRetry: () => void;
}

/** Shown above polled data after a poll has failed. */
export function StaleNotice({ updatedAt, onRetry }: StaleNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const isOnline = useIsOnline();
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      title={t(isOnline ? 'reports.stale.unreachable' : 'common.offline')}
      message={
        updatedAt
          ? t('common.lastUpdated', { time: formatTimePhrase('at', updatedAt) })
          : t('reports.stale.message')
      }
      action={isOnline ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
