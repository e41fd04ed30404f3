import { Browser, geoJSON } from 'leaflet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttributionControl, MapContainer, TileLayer, useMap, ZoomControl } from 'react-leaflet';
import type { BoundaryFeature } from '../../../../src/api/schema';
import { useBoundariesQuery } from '../../api/territory';
import { useSettings } from '../../hooks/useSettings';
import { mergeClasses } from '../../lib/mergeClasses';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Skeleton } from '../ui/Skeleton';

const MAX_ZOOM = 18;

interface BoundaryMapProps {
  label: string;
  /** The boundary to fit in the initial view. Without it, all of them are fitted. */
  focusId?: string;
  /** Margin around the fitted boundaries, as a fraction of their extent. */
  marginRatio: number;
  /** Must give the map a height. */
  className: string;
  children: (boundaries: BoundaryFeature[]) => ReactNode;
}

/** Leaflet follows only the window's size, but a map also stretches with the column beside it. */
function ContainerResizeListener(): null {
  const map = useMap();
  useEffect(() => {
    const observer = new ResizeObserver(() => map.invalidateSize());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);
  return null;
}

function LeafletMap({
  boundaries,
  label,
  focusId,
  marginRatio,
  className,
  children,
}: BoundaryMapProps & { boundaries: BoundaryFeature[] }): ReactElement {
  const { t } = useTranslation();
  const { mapTileUrl, mapTileAttribution } = useSettings();
  const [initialBounds] = useState(() => {
    const fitted = boundaries.filter(({ id }) => focusId === undefined || id === focusId);
    return geoJSON(fitted.map(({ geometry }) => geometry))
      .getBounds()
      .pad(marginRatio);
  });

  return (
    <div
      role="group"
      aria-label={label}
      data-has-tiles={mapTileUrl !== null}
      className={mergeClasses(
        'relative isolate overflow-hidden rounded-card border shadow-card',
        className,
      )}
    >
      <MapContainer
        bounds={initialBounds}
        zoomSnap={0.1}
        maxZoom={MAX_ZOOM}
        // The wheel and one finger scroll the page; two fingers still move the map.
        scrollWheelZoom={false}
        dragging={!Browser.mobile}
        // Leaflet throws when a map is removed during a zoom animation.
        zoomAnimation={false}
        zoomControl={false}
        attributionControl={false}
        className="absolute inset-0"
      >
        <ContainerResizeListener />
        <ZoomControl
          position="topright"
          zoomInTitle={t('map.zoomIn')}
          zoomOutTitle={t('map.zoomOut')}
        />
        {mapTileUrl && (
          <>
            <TileLayer
              url={mapTileUrl}
              attribution={mapTileAttribution ?? undefined}
              referrerPolicy="origin"
            />
            <AttributionControl prefix={false} />
          </>
        )}
        {children(boundaries)}
      </MapContainer>
    </div>
  );
}

export function BoundaryMap(props: BoundaryMapProps): ReactElement {
  const boundariesQuery = useBoundariesQuery();
  return (
    <QueryBoundary query={boundariesQuery} skeleton={<Skeleton className={props.className} />}>
      {({ features }) => <LeafletMap boundaries={features} {...props} />}
    </QueryBoundary>
  );
}
