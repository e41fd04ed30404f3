import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type ToneName, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Action } from './Notice';

interface EmptyStateProps {
  /** Decorative, and dropped under large text to keep the action in view. */
  icon: IconName;
  tone?: ToneName;
  title: string;
  message?: string;
  action?: Action;
}

/** Centres itself in the free space of its parent. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  const { isLargeText, isShort } = useTheme();
  return (
    <View style={styles.container}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size={isShort ? 'md' : 'xl'} />}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  action: { marginTop: spacing.xs, maxWidth: '100%', paddingHorizontal: spacing.xl },
});
