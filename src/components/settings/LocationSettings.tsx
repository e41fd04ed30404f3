import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMunicipality } from '../../hooks/useMunicipality';
import { usePermissions } from '../../hooks/usePermissions';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { usePlatform } from '../../platform/PlatformContext';
import { logUnexpectedError } from '../../services/logging';
import { manualMunicipalityChanged } from '../../store/slices/settingsSlice';
import { AppText, Notice, Section, SegmentedControl } from '../common';

const LOCATION_MODES = ['off', 'foreground', 'background'] as const;

export function LocationSettings(): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const dispatch = useAppDispatch();
  const { source } = useCurrentMunicipality();
  const { locationMode, enableLocationMode } = usePermissions();
  const requestedMode = useAppSelector(state => state.settings.locationMode);
  return (
    <Section variant="overline" title={t('settings.location.title')}>
      <SegmentedControl
        label={t('settings.location.title')}
        options={LOCATION_MODES.map(value => ({
          value,
          label: t(`settings.location.mode.${value}`),
        }))}
        value={locationMode}
        onChange={mode => void enableLocationMode(mode).catch(logUnexpectedError)}
      />
      {locationMode !== 'off' && source === 'manual' ? (
        <Notice
          icon="pin"
          message={t('settings.location.overridden')}
          action={{
            label: t('municipalities.followPosition'),
            onPress: () => dispatch(manualMunicipalityChanged(null)),
          }}
        />
      ) : (
        <AppText variant="secondary">{t(`settings.location.description.${locationMode}`)}</AppText>
      )}
      {requestedMode !== 'off' && requestedMode !== locationMode && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          message={t(`settings.location.refused.${requestedMode}`)}
          action={{
            label: t('settings.location.openPermissions'),
            onPress: () => void links.openSystemSettings('app').catch(logUnexpectedError),
          }}
        />
      )}
    </Section>
  );
}
