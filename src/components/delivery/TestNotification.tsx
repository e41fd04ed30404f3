import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks/usePermissions';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { AppText, Button, Notice } from '../common';

const ARRIVAL_TIMEOUT_MS = 15_000;

const RESULT_APPEARANCES = {
  received: { tone: 'success', icon: 'check-circle' },
  receivedInApp: { tone: 'caution', icon: 'alert-circle' },
  timedOut: { tone: 'danger', icon: 'close-octagon' },
  failed: { tone: 'danger', icon: 'close-octagon' },
} as const;

type TestStatus = 'idle' | 'pending' | keyof typeof RESULT_APPEARANCES;

/** The test succeeds only when its notification comes back through the delivery path. */
function useTestNotification(): [TestStatus, () => void] {
  const { delivery } = useRuntime();
  const isChannelBlocked = useAppSelector(state => state.system.blockedChannels.includes('normal'));
  const isDisplayAllowed =
    usePermissions().notificationPermission === 'granted' && !isChannelBlocked;
  const [requestStatus, setRequestStatus] = useState<TestStatus>('idle');
  const [notificationId, setNotificationId] = useState<string | null>(null);
  const hasArrived = useAppSelector(state =>
    state.notifications.shown.some(({ id }) => id === notificationId),
  );

  useEffect(() => {
    if (notificationId === null) {
      return undefined;
    }
    const timer = setTimeout(() => setRequestStatus('timedOut'), ARRIVAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notificationId]);

  function sendTest(): void {
    setNotificationId(null);
    setRequestStatus('pending');
    delivery.sendTestNotification().then(setNotificationId, () => setRequestStatus('failed'));
  }

  const arrivalStatus = isDisplayAllowed ? 'received' : 'receivedInApp';
  return [hasArrived ? arrivalStatus : requestStatus, sendTest];
}

export function TestNotification(): ReactElement {
  const { t } = useTranslation();
  const [status, sendTest] = useTestNotification();
  return (
    <>
      <Button
        icon="bell-ring-outline"
        label={t('delivery.test.send')}
        isLoading={status === 'pending'}
        onPress={sendTest}
      />
      {status === 'idle' || status === 'pending' ? (
        <AppText variant="caption" align="center">
          {t('delivery.test.hint')}
        </AppText>
      ) : (
        <Notice
          role="alert"
          {...RESULT_APPEARANCES[status]}
          message={t(`delivery.test.${status}`)}
        />
      )}
    </>
  );
}
