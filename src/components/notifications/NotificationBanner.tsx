import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Notification } from '../../api/schema';
import { useAnnouncer } from '../../hooks/useAnnouncer';
import { joinLabels } from '../../i18n/formatText';
import {
  borderWidth,
  CRISIS_ICON,
  durationMs,
  EXERCISE_ICON,
  shadow,
  spacing,
  type ToneName,
  useTheme,
} from '../../theme';
import { AppText, Card, IconButton, type IconName, IconTile, Touchable } from '../common';

/** The instruction leads the body, so only the description is ever cut. */
const MAX_BODY_LINE_COUNT = 4;

type BannerVariant = Notification['channel'] | 'allClear' | 'test' | 'exercise';

const APPEARANCES: Record<BannerVariant, { icon: IconName; tone: ToneName }> = {
  quiet: { icon: 'alert-circle', tone: 'yellow' },
  normal: { icon: 'alert', tone: 'orange' },
  urgent: { icon: CRISIS_ICON, tone: 'red' },
  allClear: { icon: 'check-circle-outline', tone: 'neutral' },
  test: { icon: 'bell-check-outline', tone: 'info' },
  exercise: { icon: EXERCISE_ICON, tone: 'exercise' },
};

function getVariant({ isExercise, kind, channel }: Notification): BannerVariant {
  if (isExercise) {
    return 'exercise';
  }
  return kind === 'alert' ? channel : kind;
}

interface NotificationBannerProps {
  notification: Notification;
  queuedCount: number;
  onPress: () => void;
  onDismiss: () => void;
}

/** Stays until it is opened or dismissed. Mount one per notification id: it is announced on mount. */
export function NotificationBanner({
  notification,
  queuedCount,
  onPress,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLargeText, tones } = useTheme();
  const { title, body } = notification;
  const { icon, tone } = APPEARANCES[getVariant(notification)];
  const queuedLabel = queuedCount > 0 && t('notifications.more', { count: queuedCount });
  const announceOnce = useAnnouncer('banner');
  const alertId = notification.eventId ?? notification.warningId ?? notification.id;
  const [announcement] = useState(joinLabels(title, body));
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => announceOnce(alertId, announcement), [announceOnce, alertId, announcement]);

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: durationMs.short,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  return (
    <Animated.View
      testID="notification-banner"
      style={[styles.container, { top: insets.top + spacing.sm, opacity }]}
    >
      <Card style={[styles.card, { borderColor: tones[tone].background }]}>
        <Touchable
          aria-label={joinLabels(title, body, queuedLabel)}
          onPress={() => onPress()}
          style={styles.content}
        >
          {!isLargeText && <IconTile icon={icon} tone={tone} />}
          <View style={styles.texts}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="secondary" color="text" numberOfLines={MAX_BODY_LINE_COUNT}>
              {body}
            </AppText>
            {queuedLabel && <AppText variant="caption">{queuedLabel}</AppText>}
          </View>
        </Touchable>
        <IconButton icon="close" label={t('notifications.dismiss')} onPress={onDismiss} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  card: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    borderWidth: borderWidth.thick,
    boxShadow: shadow.floating,
  },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  texts: { flex: 1, gap: spacing.xxs },
});
