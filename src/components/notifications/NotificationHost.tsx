import { type ReactElement, useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useRootNavigation } from '../../navigation/routes';
import type { NotificationData } from '../../platform/notifications';
import { usePlatform } from '../../platform/PlatformContext';
import { logUnexpectedError } from '../../services/logging';
import { getNotificationData } from '../../services/notificationData';
import { selectBannerNotifications } from '../../store/selectors';
import { bannerDismissed } from '../../store/slices/notificationsSlice';
import { NotificationBanner } from './NotificationBanner';

/** Opens the target of a pressed notification, and shows those that the system cannot display. */
export function NotificationHost(): ReactElement | null {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { notifications } = usePlatform();
  const [notification, ...queued] = useAppSelector(selectBannerNotifications, shallowEqual);

  const openTarget = useCallback(
    (data: NotificationData | null) => {
      const { kind, municipalityId, eventId, warningId } = data ?? {};
      if (municipalityId && eventId) {
        navigation.navigate('EventDetail', { municipalityId, eventId });
      } else if (municipalityId && warningId) {
        navigation.navigate('WarningDetail', { municipalityId, warningId });
      } else if (kind === 'test') {
        navigation.navigate('DeliveryCheck');
      }
    },
    [navigation],
  );

  useEffect(() => {
    notifications.getInitialPress().then(openTarget).catch(logUnexpectedError);
    return notifications.onPress(openTarget);
  }, [notifications, openTarget]);

  if (!notification) {
    return null;
  }
  const banner = (
    <NotificationBanner
      key={notification.id}
      notification={notification}
      queuedCount={queued.length}
      onPress={() => {
        dispatch(bannerDismissed(notification.id));
        openTarget(getNotificationData(notification));
      }}
      onDismiss={() => dispatch(bannerDismissed(notification.id))}
    />
  );
  // iOS presents a modal screen above the root view, where it would cover the banner.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {banner}
    </FullWindowOverlay>
  ) : (
    banner
  );
}
