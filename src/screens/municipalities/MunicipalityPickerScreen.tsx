import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, RadioCard, Sheet } from '../../components/common';
import { MunicipalityList } from '../../components/municipalities/MunicipalityList';
import { useCurrentMunicipality, useMunicipality } from '../../hooks/useMunicipality';
import { usePermissions } from '../../hooks/usePermissions';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { logUnexpectedError } from '../../services/logging';
import { selectEffectiveLocationMode } from '../../store/selectors';
import { manualMunicipalityChanged } from '../../store/slices/settingsSlice';

function usePositionDescription(): string {
  const { t } = useTranslation();
  const { formatPlace } = useFormatters();
  const { locationMode } = usePermissions();
  const { isOutsideArea } = useCurrentMunicipality();
  const detected = useMunicipality(useAppSelector(state => state.location.detectedMunicipalityId));
  if (locationMode === 'off') {
    return t('municipalities.locationOff');
  }
  if (detected) {
    return t('municipalities.youAreIn', { place: formatPlace(detected.name) });
  }
  return t(isOutsideArea ? 'municipalities.outsideArea' : 'municipalities.positionUnknown');
}

export function MunicipalityPickerScreen({
  navigation,
}: RootScreenProps<'MunicipalityPicker'>): ReactElement {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const dispatch = useAppDispatch();
  const { locationMode, enableLocationMode } = usePermissions();
  const manualId = useAppSelector(state => state.settings.manualMunicipalityId);
  const positionDescription = usePositionDescription();

  function chooseMunicipality(municipalityId: string | null): void {
    dispatch(manualMunicipalityChanged(municipalityId));
    navigation.goBack();
  }

  /** Keeps the manual choice when the permission is refused. */
  async function followPosition(): Promise<void> {
    if (locationMode === 'off') {
      await enableLocationMode('foreground');
    }
    if (selectEffectiveLocationMode(store.getState()) !== 'off') {
      chooseMunicipality(null);
    }
  }

  return (
    <Sheet title={t('municipalities.choose')} onClose={() => navigation.goBack()} isFullHeight>
      <MunicipalityList
        selectedId={manualId}
        onSelect={chooseMunicipality}
        header={
          <RadioCard
            leading={<Icon name="crosshairs-gps" color="primary" />}
            title={t('municipalities.followPosition')}
            subtitle={positionDescription}
            isSelected={manualId === null && locationMode !== 'off'}
            onPress={() => void followPosition().catch(logUnexpectedError)}
          />
        }
      />
    </Sheet>
  );
}
