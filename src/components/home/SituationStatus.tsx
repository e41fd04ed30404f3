import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useRefresh } from '../../hooks/useRefresh';
import { type Freshness, useSituation } from '../../hooks/useSituation';
import { useFormatters } from '../../i18n/useFormatters';
import { size, useTheme } from '../../theme';
import { Button, Card, ConnectionNotice, ListRow, Skeleton, SkeletonGroup } from '../common';
import { NoActiveAlertCard } from './NoActiveAlertCard';

interface StaleCardProps {
  freshness: Freshness;
  onRetry: () => Promise<unknown>;
}

function getStaleReason({ isOnline, hasFailed }: Freshness): 'offline' | 'failed' | 'pending' {
  if (!isOnline) {
    return 'offline';
  }
  return hasFailed ? 'failed' : 'pending';
}

function StaleCard({ freshness, onRetry }: StaleCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const [isRetrying, retry] = usePendingAction(onRetry);
  const age =
    freshness.confirmedAt === null
      ? t('home.stale.neverConfirmed')
      : t('home.stale.since', { time: formatTimePhrase('since', freshness.confirmedAt) });
  return (
    <Card>
      <ListRow
        icon="help-circle-outline"
        iconTone="neutral"
        title={t('home.stale.title')}
        subtitle={`${age} ${t(`home.stale.${getStaleReason(freshness)}`)}`}
        style={styles.row}
      />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={retry}
      />
    </Card>
  );
}

/** The part of the situation that depends on freshness, and so renders on every poll. */
export function SituationStatus({
  municipalityId,
}: {
  municipalityId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const situation = useSituation(municipalityId);
  const refresh = useRefresh(municipalityId);

  if (situation.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={size.heroCard * fontScale} />
      </SkeletonGroup>
    );
  }
  switch (situation.status) {
    case 'noActiveAlert':
      return <NoActiveAlertCard situation={situation} />;
    case 'stale':
      return <StaleCard freshness={situation} onRetry={refresh} />;
    case 'alerts':
      return situation.isStale ? (
        <ConnectionNotice
          onRetry={refresh}
          title={t('home.stale.unconfirmed')}
          updatedAt={situation.confirmedAt}
        />
      ) : null;
  }
}

const styles = StyleSheet.create({ row: { paddingVertical: 0 } });
