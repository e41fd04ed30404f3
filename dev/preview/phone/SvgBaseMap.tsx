import type { ReactElement } from 'react';
import { MUNICIPALITIES } from '../territory';
import { createSvgPath, projectToPixels, type Camera } from './mapProjection';

const AREAS = MUNICIPALITIES.map(area => ({ ...area, path: createSvgPath(area.geometry) }));

export function getSvgTransform({ scale, offset }: Camera): string {
  return `translate(${offset.x} ${offset.y}) scale(${scale})`;
}

interface SvgBaseMapProps {
  camera: Camera;
  /** This area gets no label, which markers would cover. */
  highlightedPath: string | null;
}

/** Replaces the Google tiles. Labels are CSS content, so that tests do not find them as text. */
export function SvgBaseMap({ camera, highlightedPath }: SvgBaseMapProps): ReactElement {
  return (
    <div aria-hidden>
      <svg className="map-layer">
        <g transform={getSvgTransform(camera)}>
          {AREAS.map(({ name, path }) => (
            <path key={name} className="map-area" d={path} />
          ))}
        </g>
      </svg>
      {AREAS.filter(({ path }) => path !== highlightedPath).map(({ name, position }) => {
        const { x, y } = projectToPixels(camera, position);
        return (
          <span key={name} className="map-label" data-text={name} style={{ left: x, top: y }} />
        );
      })}
    </div>
  );
}
