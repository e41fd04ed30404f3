import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Notification } from '../../api/schema';
import { useAnnouncer } from '../../hooks/useAnnouncer';
import { joinLabels } from '../../i18n/formatText';
import {
  borderWidth,
  createStyles,
  CRISIS_ICON,
  durationMs,
  EXERCISE_ICON,
  shadow,
  spacing,
  type ToneName,
  useTheme,
} from '../../theme';
import { AppText, Card, Icon, IconButton, type IconName, Touchable } from '../common';

/** Under large text, a longer title would push the instruction out of view. */
const MAX_TITLE_LINE_COUNT = 6;
/** The instruction leads the body, so only the description is ever cut. */
const MAX_BODY_LINE_COUNT = 4;
const MAX_HEIGHT_RATIO = 0.75;

type BannerVariant = Notification['channel'] | 'allClear' | 'test' | 'exercise';

/** A channel spans several levels, so only the urgent one takes a level's colour. */
const APPEARANCES: Record<BannerVariant, { icon: IconName; tone: ToneName }> = {
  quiet: { icon: 'alert-circle', tone: 'navy' },
  normal: { icon: 'alert', tone: 'navy' },
  urgent: { icon: CRISIS_ICON, tone: 'red' },
  allClear: { icon: 'check-circle-outline', tone: 'navy' },
  test: { icon: 'bell-check-outline', tone: 'navy' },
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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { isLargeText } = useTheme();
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
      <Card tone={tone} style={styles.card}>
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
          <Touchable
            aria-label={joinLabels(title, body, queuedLabel)}
            onPress={() => onPress()}
            style={styles.content}
          >
            {!isLargeText && <Icon name={icon} tone={tone} />}
            <View style={styles.texts}>
              <AppText variant="label" tone={tone} numberOfLines={MAX_TITLE_LINE_COUNT}>
                {title}
              </AppText>
              <AppText variant="secondary" tone={tone} numberOfLines={MAX_BODY_LINE_COUNT}>
                {body}
              </AppText>
              {queuedLabel && (
                <AppText variant="captionStrong" tone={tone}>
                  {queuedLabel}
                </AppText>
              )}
            </View>
          </Touchable>
        </ScrollView>
        <IconButton
          icon="close"
          tone={tone}
          label={t('notifications.dismiss')}
          onPress={onDismiss}
        />
      </Card>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  card: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    borderWidth: borderWidth.thick,
    borderColor: colors.onSolid,
    boxShadow: shadow.floating,
  },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  texts: { flex: 1, gap: spacing.xxs },
}));
