import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Notice, ScreenFrame } from '../../components/common';
import { MunicipalityList } from '../../components/municipalities/MunicipalityList';
import { usePermissions } from '../../hooks/usePermissions';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { logUnexpectedError } from '../../services/logging';
import { manualMunicipalityChanged, onboardingCompleted } from '../../store/slices/settingsSlice';

export function ManualChoiceScreen({
  route,
}: RootScreenProps<'OnboardingManualChoice'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestNotifications } = usePermissions();
  const { reason } = route.params;
  // These two reasons come straight from the first screen, before the notifications step.
  const needsNotificationPrompt = reason === 'preferred' || reason === 'locationRefused';

  function chooseMunicipality(municipalityId: string): void {
    dispatch(manualMunicipalityChanged(municipalityId));
    dispatch(onboardingCompleted());
    if (needsNotificationPrompt) {
      requestNotifications().catch(logUnexpectedError);
    }
  }

  return (
    <ScreenFrame header={<Header title={t('municipalities.choose')} />}>
      <MunicipalityList
        onSelect={chooseMunicipality}
        header={
          <Notice
            icon="map-marker-outline"
            title={t(`onboarding.manualChoice.${reason}`)}
            message={t(
              needsNotificationPrompt
                ? 'onboarding.manualChoice.notificationsNext'
                : 'onboarding.manualChoice.overridesPosition',
            )}
          />
        }
      />
    </ScreenFrame>
  );
}
