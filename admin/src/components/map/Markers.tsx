import { divIcon, type LeafletEventHandlerFnMap, type Marker as LeafletMarker } from 'leaflet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Circle, Marker } from 'react-leaflet';
import type { BoundaryFeature } from '../../../../src/api/schema';
import { type Coordinates } from '../../../../src/services/rules/geometry';
import { getInteriorPoint } from '../../lib/interiorPoint';
import { mergeClasses } from '../../lib/mergeClasses';
import { Icon } from '../ui/Icon';
import type { Tone } from '../ui/tones';

const LABEL_Z_INDEX_OFFSET = -1000;

const PIN_CLASSES: Partial<Record<Tone, string>> = {
  neutral: 'bg-neutral-solid',
  info: 'bg-info-solid',
  success: 'bg-success-solid',
  natural: 'bg-natural-solid',
  technological: 'bg-technological-solid',
  health: 'bg-health-solid',
  exercise: 'bg-exercise',
  warning: 'bg-level-orange text-ink',
  red: 'bg-level-red',
};

interface HtmlMarkerProps {
  position: Coordinates;
  zIndexOffset?: number;
  onMove?: (position: Coordinates) => void;
  className?: string;
  children: ReactNode;
}

/** Renders through a portal, because Leaflet would parse a string as HTML. */
function HtmlMarker({
  position: { lat, lng },
  zIndexOffset = 0,
  onMove,
  className,
  children,
}: HtmlMarkerProps): ReactElement {
  const [container] = useState(() => document.createElement('div'));
  const icon = useMemo(
    () => divIcon({ html: container, className: '', iconSize: [0, 0] }),
    [container],
  );
  // A new object on each render would move the marker back in the middle of a drag.
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  const eventHandlers: LeafletEventHandlerFnMap = {
    dragend: event => onMove?.((event.target as LeafletMarker).getLatLng()),
  };
  return (
    <Marker
      position={position}
      icon={icon}
      keyboard={false}
      draggable={Boolean(onMove)}
      zIndexOffset={zIndexOffset}
      eventHandlers={eventHandlers}
    >
      {createPortal(
        <div className={mergeClasses('absolute w-max -translate-1/2', className)}>{children}</div>,
        container,
      )}
    </Marker>
  );
}

interface PinProps extends Pick<HtmlMarkerProps, 'position' | 'onMove'> {
  label: string;
  icon: string;
  /** Without it, the pin is white. */
  tone?: Tone;
  className?: string;
  onClick?: () => void;
}

export function Pin({ label, icon, tone, onClick, ...markerProps }: PinProps): ReactElement {
  const Element = onClick ? 'button' : 'span';
  return (
    <HtmlMarker {...markerProps}>
      <Element
        role={onClick ? undefined : 'img'}
        aria-label={label}
        title={label}
        onClick={onClick}
        className={mergeClasses(
          'grid size-10 place-items-center rounded-full border-3 border-white text-white shadow-raised',
          tone ? PIN_CLASSES[tone] : 'bg-white text-ink',
        )}
      >
        <Icon path={icon} />
      </Element>
    </HtmlMarker>
  );
}

export function BoundaryLabel({
  boundary,
  className,
}: {
  boundary: BoundaryFeature;
  className?: string;
}): ReactElement {
  const position = useMemo(() => getInteriorPoint(boundary.geometry), [boundary]);
  return (
    <HtmlMarker
      position={position}
      zIndexOffset={LABEL_Z_INDEX_OFFSET}
      className={mergeClasses(
        'pointer-events-none max-w-24 text-center text-xs leading-3.5 font-medium text-secondary',
        className,
      )}
    >
      <span aria-hidden>{boundary.properties.nom}</span>
    </HtmlMarker>
  );
}

export function ZoneCircle({
  center,
  radiusMeters,
}: {
  center: Coordinates;
  radiusMeters: number;
}): ReactElement {
  return <Circle center={center} radius={radiusMeters} interactive={false} className="map-zone" />;
}
