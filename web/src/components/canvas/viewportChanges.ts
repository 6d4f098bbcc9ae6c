import {
  convertToPlan,
  MAX_PX_PER_M,
  MIN_PX_PER_M,
  type Point,
  type Viewport,
} from '@levelmark/core';
import { clamp } from 'es-toolkit';

/** Scales `viewport` by `factor`, keeping the plan position under the screen point `anchor`. */
export function zoomViewport(viewport: Viewport, factor: number, anchor: Point): Viewport {
  const { x, y } = convertToPlan(anchor, viewport);
  const pxPerM = clamp(viewport.pxPerM * factor, MIN_PX_PER_M, MAX_PX_PER_M);
  return {
    ...viewport,
    pxPerM,
    originXPx: anchor.x - x * pxPerM,
    originYPx: anchor.y - y * pxPerM,
  };
}

export function panViewport(viewport: Viewport, offsetPx: Point): Viewport {
  return {
    ...viewport,
    originXPx: viewport.originXPx + offsetPx.x,
    originYPx: viewport.originYPx + offsetPx.y,
  };
}
