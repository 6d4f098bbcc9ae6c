import { MAX_PX_PER_M, MIN_PX_PER_M, type Point, type Viewport } from '@levelmark/core';

export type CanvasTransform = Pick<Viewport, 'pxPerM' | 'originXPx' | 'originYPx'>;

export function translateTransform(
  transform: CanvasTransform,
  deltaXPx: number,
  deltaYPx: number,
): CanvasTransform {
  'worklet';
  return {
    pxPerM: transform.pxPerM,
    originXPx: transform.originXPx + deltaXPx,
    originYPx: transform.originYPx + deltaYPx,
  };
}

/** Zooms by `factor`, and keeps the plan position under the screen position `focalPoint` there. */
export function scaleTransform(
  transform: CanvasTransform,
  factor: number,
  focalPoint: Point,
): CanvasTransform {
  'worklet';
  const pxPerM = Math.min(Math.max(transform.pxPerM * factor, MIN_PX_PER_M), MAX_PX_PER_M);
  const ratio = pxPerM / transform.pxPerM;
  return {
    pxPerM,
    originXPx: focalPoint.x + (transform.originXPx - focalPoint.x) * ratio,
    originYPx: focalPoint.y + (transform.originYPx - focalPoint.y) * ratio,
  };
}
