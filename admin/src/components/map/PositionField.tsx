import { mdiCrosshairs, mdiMapMarker } from '@mdi/js';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMapEvent } from 'react-leaflet';
import { containsPoint, type Coordinates } from '../../../../src/services/rules/geometry';
import { useBoundariesQuery } from '../../api/territory';
import { useMunicipality } from '../../hooks/useMunicipality';
import { formatCoordinate, parseDecimal } from '../../lib/formValues';
import { getInteriorPoint } from '../../lib/interiorPoint';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Pin, ZoneCircle } from './Markers';
import { MunicipalityMap } from './MunicipalityMap';

const AXES = ['lat', 'lng'] as const;

export type PositionValues = Record<keyof Coordinates, string>;

export function parsePosition({ lat, lng }: PositionValues): Coordinates {
  return { lat: parseDecimal(lat), lng: parseDecimal(lng) };
}

function isComplete({ lat, lng }: Coordinates): boolean {
  return Number.isFinite(lat) && Number.isFinite(lng);
}

function MapClickListener({ onClick }: { onClick: (position: Coordinates) => void }): null {
  useMapEvent('click', event => onClick(event.latlng));
  return null;
}

/** Sets the form's `lat` and `lng` from the map, from a button or by typing. */
export function PositionField({
  radiusMeters = null,
}: {
  radiusMeters?: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const { id } = useMunicipality();
  const geometry = useBoundariesQuery().data?.features.find(feature => feature.id === id)?.geometry;
  const { control, getValues, setValue, trigger } = useFormContext<PositionValues>();
  const [lat, lng] = useWatch({ control, name: AXES });
  const position = parsePosition({ lat, lng });

  function setPosition(nextPosition: Coordinates): void {
    for (const axis of AXES) {
      setValue(axis, formatCoordinate(nextPosition[axis]), { shouldDirty: true });
    }
    void trigger(AXES);
  }

  function validateCoordinate(value: string): string | undefined {
    if (!Number.isFinite(parseDecimal(value))) {
      return t('map.invalidCoordinate');
    }
    const point = parsePosition(getValues());
    const isOutside = geometry && isComplete(point) && !containsPoint(geometry, point);
    return isOutside ? t('errors.outsideMunicipality') : undefined;
  }

  return (
    <fieldset className="min-w-0 space-y-3">
      <legend className="mb-1.5 font-semibold">{t('map.position')}</legend>
      <MunicipalityMap className="h-64 *:cursor-crosshair">
        <MapClickListener onClick={setPosition} />
        {isComplete(position) && (
          <>
            {radiusMeters !== null && <ZoneCircle center={position} radiusMeters={radiusMeters} />}
            <Pin
              position={position}
              icon={mdiMapMarker}
              tone="info"
              label={t('map.chosenPosition')}
              onMove={setPosition}
            />
          </>
        )}
      </MunicipalityMap>
      <div className="flex flex-wrap items-center justify-between gap-x-2">
        <p className="flex-1 basis-36 text-xs text-secondary">{t('map.positionHint')}</p>
        {geometry && (
          <Button
            variant="link"
            icon={mdiCrosshairs}
            className="px-0"
            onClick={() => setPosition(getInteriorPoint(geometry))}
          >
            {t('map.useCenter')}
          </Button>
        )}
      </div>
      <div className="grid grid-cols-2 gap-4">
        {AXES.map(axis => (
          <TextField
            key={axis}
            name={axis}
            label={t(`map.${axis}`)}
            isRequired
            validate={validateCoordinate}
            dependentNames={[...AXES]}
          />
        ))}
      </div>
    </fieldset>
  );
}
