import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GeoJSON } from 'react-leaflet';
import { useNavigate } from 'react-router';
import type { BoundaryFeature, Municipality, WarningLevel } from '../../../../src/api/schema';
import {
  CRISIS_SYMBOLS,
  getCrisisState,
  getCrisisStateLabel,
} from '../../components/alerts/symbols';
import { BoundaryMap } from '../../components/map/BoundaryMap';
import { BoundaryLabel, Pin } from '../../components/map/Markers';
import { TONE_CLASSES } from '../../components/ui/tones';
import { getInteriorPoint } from '../../lib/interiorPoint';
import { mergeClasses } from '../../lib/mergeClasses';

const SHAPE_CLASSES: Record<WarningLevel, string> = {
  green: 'fill-success-soft',
  yellow: 'fill-level-yellow stroke-ink/30',
  orange: 'fill-level-orange stroke-ink/30',
  red: 'fill-level-red stroke-white/50',
};

function MunicipalityShape({
  boundary,
  municipality,
}: {
  boundary: BoundaryFeature;
  municipality: Municipality;
}): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const state = getCrisisState(municipality);
  const level = municipality.highestWarningLevel;
  const shapeClasses = level ? SHAPE_CLASSES[level] : 'fill-surface';
  const openMunicipality = (): void => void navigate(`/${municipality.id}`);

  return (
    <>
      {/* Leaflet applies a class name only when it creates the layer, hence the key. */}
      <GeoJSON
        key={level}
        data={boundary.geometry}
        style={{
          className: mergeClasses('map-boundary hover:brightness-95', shapeClasses),
        }}
        eventHandlers={{ click: openMunicipality }}
      />
      <BoundaryLabel
        boundary={boundary}
        className={mergeClasses(
          'max-w-22 rounded-md px-1 py-0.5 max-sm:hidden',
          level && TONE_CLASSES[level],
        )}
      />
      {state !== 'none' && (
        <Pin
          position={getInteriorPoint(boundary.geometry)}
          {...CRISIS_SYMBOLS[state]}
          label={`${boundary.properties.nom} · ${getCrisisStateLabel(t, state)}`}
          className="sm:-mt-9"
          onClick={openMunicipality}
        />
      )}
    </>
  );
}

export function TerritoryMap({ municipalities }: { municipalities: Municipality[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <BoundaryMap
      label={t('territory.map')}
      marginRatio={0.02}
      className="h-96 sm:h-180 xl:sticky xl:top-6 xl:col-span-2"
    >
      {boundaries =>
        boundaries.map(boundary => {
          const municipality = municipalities.find(({ id }) => id === boundary.id);
          return (
            municipality && (
              <MunicipalityShape
                key={boundary.id}
                boundary={boundary}
                municipality={municipality}
              />
            )
          );
        })
      }
    </BoundaryMap>
  );
}
