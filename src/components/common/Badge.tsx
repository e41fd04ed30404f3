import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EXERCISE_ICON, radius, spacing, type ToneName, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { tones, isLargeText } = useTheme();
  return (
    // The outer row keeps the badge at its content's width without overriding the parent's alignment.
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
        {icon && <Icon name={icon} size={isLargeText ? 'sm' : 'xs'} tone={tone} />}
        <AppText variant="captionStrong" tone={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function ExerciseBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('vocabulary.exercise')} tone="exercise" icon={EXERCISE_ICON} />;
}

/** A wrapping row of badges or chips. */
export function BadgeRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
