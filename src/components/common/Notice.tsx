import type { ReactElement } from 'react';
import { type Role, StyleSheet, View } from 'react-native';
import { joinLabels } from '../../i18n/formatText';
import { size, spacing, type ToneName, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  tone?: ToneName;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A link below the text. */
  action?: Action;
  /** Makes the whole notice a button. Do not combine with `action`. */
  onPress?: () => void;
  role?: Role;
}

export function Notice({
  tone = 'info',
  icon = 'information-outline',
  title,
  message,
  action,
  onPress,
  role = onPress && 'button',
}: NoticeProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card
      tone={tone}
      role={role}
      aria-label={onPress && joinLabels(title, message)}
      onPress={onPress}
      style={[styles.notice, action && styles.withAction]}
    >
      {!isLargeText && <Icon name={icon} tone={tone} />}
      <View style={styles.texts}>
        {title ? (
          <AppText variant="secondaryStrong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" tone={tone}>
            {message}
          </AppText>
        ) : null}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="secondaryStrong" tone={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  withAction: { alignItems: 'flex-start', paddingBottom: 0 },
  texts: { flex: 1, gap: spacing.xxs },
  action: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.sm,
    paddingVertical: spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
