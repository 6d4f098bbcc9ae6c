import { MAX_PX_PER_M, MIN_PX_PER_M, type Point, type Viewport } from '@levelmark/core';
import type { ViewStyle } from 'react-native';

// Android draws nothing for a transform whose determinant is below 0.00001. The styles below
// therefore scale relative to the middle of the zoom range, and avoid `scale`, which includes z.
export const BASE_PX_PER_M = 32;

type TransformStyle = Pick<ViewStyle, 'transform'>;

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

/** Inside a view of this style, a view of `getInverseStyle(transform)` appears untransformed. */
export function getTransformStyle({
  originXPx,
  originYPx,
  pxPerM,
}: CanvasTransform): TransformStyle {
  'worklet';
  const scale = pxPerM / BASE_PX_PER_M;
  return {
    transform: [
      { translateX: originXPx },
      { translateY: originYPx },
      { scaleX: scale },
      { scaleY: scale },
    ],
  };
}

export function getInverseStyle({ originXPx, originYPx, pxPerM }: CanvasTransform): TransformStyle {
  const scale = BASE_PX_PER_M / pxPerM;
  return {
    transform: [
      { scaleX: scale },
      { scaleY: scale },
      { translateX: -originXPx },
      { translateY: -originYPx },
    ],
  };
}
