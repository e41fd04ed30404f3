import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile } from '../../components/common';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { usePendingAction } from '../../hooks/usePendingAction';
import { usePermissions } from '../../hooks/usePermissions';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/routes';
import { selectCurrentMunicipalityId } from '../../store/selectors';
import { onboardingCompleted } from '../../store/slices/settingsSlice';

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'OnboardingNotifications'>): ReactElement {
  const { t } = useTranslation();
  const { store, location } = useRuntime();
  const { requestNotifications } = usePermissions();
  const texts = t('onboarding.notifications', { returnObjects: true });

  async function finishOnboarding(): Promise<void> {
    if (store.getState().location.position === null) {
      await location.refreshPosition();
    }
    const state = store.getState();
    if (selectCurrentMunicipalityId(state) === null) {
      const reason = state.location.position ? 'outsideArea' : 'positionUnknown';
      navigation.navigate('OnboardingManualChoice', { reason });
    } else {
      store.dispatch(onboardingCompleted());
    }
  }

  const [isRequesting, allowNotifications] = usePendingAction(() =>
    requestNotifications().then(finishOnboarding),
  );
  const [isSkipping, skipNotifications] = usePendingAction(finishOnboarding);

  return (
    <OnboardingPage
      emblem={<IconTile icon="bell-ring" tone="primary" size="xl" />}
      title={texts.title}
      points={[
        { icon: 'alarm-light-outline', iconTone: 'info', ...texts.alerts },
        { icon: 'timer-sand', iconTone: 'natural', ...texts.delay },
        { icon: 'bullhorn-outline', iconTone: 'technological', ...texts.officialAlerts },
      ]}
      buttons={
        <>
          <Button label={texts.allow} isLoading={isRequesting} onPress={allowNotifications} />
          <Button
            variant="text"
            label={t('onboarding.skip')}
            isLoading={isSkipping}
            onPress={skipNotifications}
          />
        </>
      }
    />
  );
}
