import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Logo } from '../../components/common';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { usePendingAction } from '../../hooks/usePendingAction';
import { usePermissions } from '../../hooks/usePermissions';
import type { RootScreenProps } from '../../navigation/routes';

export function WelcomeScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const { requestLocationMode } = usePermissions();
  const texts = t('onboarding.welcome', { returnObjects: true });

  const [isRequesting, requestLocation] = usePendingAction(async () => {
    const { foreground } = await requestLocationMode('foreground');
    if (foreground === 'granted') {
      navigation.navigate('OnboardingBackgroundLocation');
    } else {
      navigation.navigate('OnboardingManualChoice', { reason: 'locationRefused' });
    }
  });

  return (
    <OnboardingPage
      emblem={<Logo size="lg" />}
      title={texts.title}
      points={[
        { icon: 'bell-ring-outline', iconTone: 'info', ...texts.alerts },
        { icon: 'cloud-off-outline', iconTone: 'natural', ...texts.offline },
        { icon: 'shield-lock-outline', iconTone: 'technological', ...texts.privacy },
      ]}
      buttons={
        <>
          <Button label={texts.allow} isLoading={isRequesting} onPress={requestLocation} />
          <Button
            variant="text"
            label={texts.chooseManually}
            onPress={() => navigation.navigate('OnboardingManualChoice', { reason: 'preferred' })}
          />
        </>
      }
    />
  );
}
