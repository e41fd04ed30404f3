import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile } from '../../components/common';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { usePendingAction } from '../../hooks/usePendingAction';
import { usePermissions } from '../../hooks/usePermissions';
import type { RootScreenProps } from '../../navigation/routes';

export function BackgroundLocationScreen({
  navigation,
}: RootScreenProps<'OnboardingBackgroundLocation'>): ReactElement {
  const { t } = useTranslation();
  const { requestLocationMode } = usePermissions();
  const texts = t('onboarding.backgroundLocation', { returnObjects: true });
  const openNextStep = (): void => navigation.navigate('OnboardingNotifications');
  const [isRequesting, requestLocation] = usePendingAction(() =>
    requestLocationMode('background').then(openNextStep),
  );

  return (
    <OnboardingPage
      emblem={<IconTile icon="map-marker-path" tone="primary" size="xl" />}
      title={texts.title}
      points={[
        { icon: 'car-outline', iconTone: 'info', ...texts.travel },
        { icon: 'battery-heart-variant', iconTone: 'natural', ...texts.battery },
        { icon: 'cellphone-lock', iconTone: 'technological', ...texts.privacy },
      ]}
      buttons={
        <>
          <Button label={texts.allow} isLoading={isRequesting} onPress={requestLocation} />
          <Button variant="text" label={t('onboarding.skip')} onPress={openNextStep} />
        </>
      }
    />
  );
}
