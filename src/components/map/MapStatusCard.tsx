import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useRefresh } from '../../hooks/useRefresh';
import { useSituation } from '../../hooks/useSituation';
import { useFormatters } from '../../i18n/useFormatters';
import { createHomeParams, useRootNavigation } from '../../navigation/routes';
import { shadow, size, spacing, useTheme } from '../../theme';
import {
  AppText,
  Button,
  Card,
  IconTile,
  ListRow,
  Notice,
  Skeleton,
  SkeletonGroup,
} from '../common';

interface MapStatusCardProps {
  municipalityId: string;
}

function StaleStatus({
  municipalityId,
  confirmedAt,
}: MapStatusCardProps & { confirmedAt: string | null }): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const [isRefreshing, refresh] = usePendingAction(useRefresh(municipalityId));
  return (
    <>
      <ListRow
        icon="help-circle-outline"
        iconTone="neutral"
        title={t('map.stale.title')}
        subtitle={
          confirmedAt
            ? t('map.stale.since', { time: formatTimePhrase('since', confirmedAt) })
            : t('map.stale.never')
        }
        style={styles.unpadded}
      />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        isLoading={isRefreshing}
        onPress={refresh}
      />
    </>
  );
}

function NoWarningStatus({ hasOpenEvent }: { hasOpenEvent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {!isLargeText && !hasOpenEvent && <IconTile icon="shield-check" tone="success" />}
      <AppText role="heading" variant="secondary">
        <AppText variant="label">{t('map.noWarning.title')}</AppText>
        {t('map.noWarning.suffix')}
      </AppText>
    </View>
  );
}

/** An open event is not mapped without a warning, but the Map must not hide that it exists. */
function UnmappedEventsNotice({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Notice
      tone="warning"
      icon="alert"
      title={t('map.unmappedEvents', { count })}
      message={t('map.openHome')}
      onPress={() => navigation.navigate('Tabs', createHomeParams())}
    />
  );
}

function StatusContent({ municipalityId }: MapStatusCardProps): ReactElement {
  const { isLoading, isStale, confirmedAt, openEvents } = useSituation(municipalityId);
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={size.tile} />
      </SkeletonGroup>
    );
  }
  const hasOpenEvent = openEvents.length > 0;
  return (
    <>
      {hasOpenEvent && <UnmappedEventsNotice count={openEvents.length} />}
      {isStale ? (
        <StaleStatus municipalityId={municipalityId} confirmedAt={confirmedAt} />
      ) : (
        <NoWarningStatus hasOpenEvent={hasOpenEvent} />
      )}
    </>
  );
}

/** Replaces the list while no warning is in force and no crisis is active. */
export function MapStatusCard({ municipalityId }: MapStatusCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <StatusContent municipalityId={municipalityId} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    boxShadow: shadow.floating,
  },
  content: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  unpadded: { minHeight: 0, paddingVertical: 0 },
});
