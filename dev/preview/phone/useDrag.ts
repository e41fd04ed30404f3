import { useState, type PointerEvent } from 'react';
import type { Point } from './mapProjection';

const TAP_TOLERANCE_PIXELS = 4;
const NO_TRANSLATION: Point = { x: 0, y: 0 };

interface Drag {
  translation: Point;
  onPointerDown: (event: PointerEvent<HTMLElement>) => void;
}

/** `onTap` receives a point relative to the element. */
export function useDrag(
  onDragEnd: (translation: Point) => void,
  onTap?: (point: Point) => void,
): Drag {
  const [translation, setTranslation] = useState(NO_TRANSLATION);

  function onPointerDown({ clientX, clientY, currentTarget }: PointerEvent<HTMLElement>): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const controller = new AbortController();
    const getTranslation = (event: MouseEvent): Point => ({
      x: event.clientX - clientX,
      y: event.clientY - clientY,
    });

    function endDrag(event: MouseEvent): void {
      const { x, y } = getTranslation(event);
      controller.abort();
      setTranslation(NO_TRANSLATION);
      if (Math.hypot(x, y) > TAP_TOLERANCE_PIXELS) {
        onDragEnd({ x, y });
      } else {
        onTap?.({ x: clientX - left, y: clientY - top });
      }
    }

    const { signal } = controller;
    window.addEventListener('pointermove', event => setTranslation(getTranslation(event)), {
      signal,
    });
    window.addEventListener('pointerup', endDrag, { signal });
  }

  return { translation, onPointerDown };
}
