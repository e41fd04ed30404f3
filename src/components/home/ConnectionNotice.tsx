import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContentUpdatedAt } from '../../hooks/useContent';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useRefresh } from '../../hooks/useRefresh';
import { useFreshness } from '../../hooks/useSituation';
import { useIsOnline } from '../../hooks/useSystem';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, spacing, useTheme } from '../../theme';
import { AppText, Button, Card, Icon } from '../common';

interface ConnectionNoticeProps {
  municipalityId: string | null;
  /** Used while the phone is online. */
  title: string;
  updatedAt: string | null;
}

/** Says that the data below it comes from the cache, and how old it is. */
export function ConnectionNotice({
  municipalityId,
  title,
  updatedAt,
}: ConnectionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isRetrying, retry] = usePendingAction(useRefresh(municipalityId));
  return (
    <Card style={styles.card}>
      {!isLargeText && <Icon name="cloud-off-outline" />}
      <View style={styles.texts}>
        <AppText variant="secondaryStrong">{isOnline ? title : t('common.offline')}</AppText>
        {updatedAt !== null && (
          <AppText variant="secondary">
            {t('common.lastUpdated', { time: formatTimePhrase('at', updatedAt) })}
          </AppText>
        )}
      </View>
      <Button
        variant="text"
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={retry}
        style={styles.retry}
      />
    </Card>
  );
}

/** The notice for cached content. Renders nothing while the server answers. */
export function CachedContentNotice({
  municipalityId,
}: {
  municipalityId: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline, hasFailed } = useFreshness(municipalityId);
  const updatedAt = useContentUpdatedAt(municipalityId);
  if (updatedAt === null || (isOnline && !hasFailed)) {
    return null;
  }
  return (
    <ConnectionNotice
      municipalityId={municipalityId}
      title={t('home.serverUnreachable')}
      updatedAt={updatedAt}
    />
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  card: isLargeText
    ? { alignItems: 'flex-start', gap: 0, paddingBottom: spacing.xs }
    : { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  texts: isLargeText ? {} : { flex: 1, marginLeft: spacing.xs },
  retry: { paddingHorizontal: 0 },
}));
