import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMunicipality } from '../../hooks/useMunicipality';
import { useAppDispatch } from '../../hooks/useStore';
import { useFormatters } from '../../i18n/useFormatters';
import { manualMunicipalityChanged } from '../../store/slices/settingsSlice';
import { Button, ListGroup, Notice } from '../common';
import { MunicipalityStatusRow } from '../municipalities/MunicipalityStatusRow';

/** Says when the phone is not in the municipality that Home shows. */
export function PositionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatPlace } = useFormatters();
  const dispatch = useAppDispatch();
  const { isOutsideArea, otherMunicipality } = useCurrentMunicipality();

  if (isOutsideArea) {
    return <Notice icon="map-marker-off-outline" title={t('municipalities.outsideArea')} />;
  }
  return (
    otherMunicipality && (
      <ListGroup>
        <MunicipalityStatusRow
          municipalityId={otherMunicipality.id}
          title={t('municipalities.youAreIn', { place: formatPlace(otherMunicipality.name) })}
        />
        <Button
          variant="text"
          icon="crosshairs-gps"
          label={t('municipalities.followPosition')}
          onPress={() => dispatch(manualMunicipalityChanged(null))}
        />
      </ListGroup>
    )
  );
}
