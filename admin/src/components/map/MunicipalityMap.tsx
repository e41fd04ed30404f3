import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GeoJSON } from 'react-leaflet';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';
import { BoundaryMap } from './BoundaryMap';
import { BoundaryLabel } from './Markers';

interface MunicipalityMapProps {
  className: string;
  marginRatio?: number;
  children: ReactNode;
}

/** The current municipality among its neighbours. */
export function MunicipalityMap({
  className,
  marginRatio = 0.08,
  children,
}: MunicipalityMapProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const { id, name } = useMunicipality();
  return (
    <BoundaryMap
      label={t('map.label', { name: localize(name) })}
      focusId={id}
      marginRatio={marginRatio}
      className={className}
    >
      {boundaries => {
        const ownBoundary = boundaries.find(boundary => boundary.id === id);
        return (
          <>
            {boundaries.map(boundary => (
              <Fragment key={boundary.id}>
                <GeoJSON
                  data={boundary.geometry}
                  interactive={false}
                  style={{ className: 'map-boundary' }}
                />
                {boundary !== ownBoundary && <BoundaryLabel boundary={boundary} />}
              </Fragment>
            ))}
            {ownBoundary && (
              <GeoJSON
                data={ownBoundary.geometry}
                interactive={false}
                style={{ className: 'map-boundary-selected' }}
              />
            )}
            {children}
          </>
        );
      }}
    </BoundaryMap>
  );
}
