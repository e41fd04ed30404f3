import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useIsOnline } from '../../hooks/useSystem';
import type { Timestamp } from '../../i18n/formatTime';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';

interface ConnectionNoticeProps {
  /** Used while the phone is online. By default it says that the server is not answering. */
  title?: string;
  updatedAt?: Timestamp | null;
  onRetry: () => Promise<unknown>;
}

/** Says that the adjacent data comes from the cache, and how old it is. */
export function ConnectionNotice({
  title,
  updatedAt = null,
  onRetry,
}: ConnectionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isRetrying, retry] = usePendingAction(onRetry);
  return (
    <Card style={styles.card}>
      {!isLargeText && <Icon name="cloud-off-outline" />}
      <View style={styles.texts}>
        <AppText variant="secondaryStrong">
          {isOnline ? (title ?? t('common.serverUnreachable')) : t('common.offline')}
        </AppText>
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

const useStyles = createStyles(({ isLargeText }) => ({
  card: isLargeText
    ? { alignItems: 'flex-start', gap: 0, paddingBottom: spacing.xs }
    : { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  texts: isLargeText ? {} : { flex: 1, marginLeft: spacing.xs },
  retry: { paddingHorizontal: spacing.sm, marginHorizontal: -spacing.sm },
}));
