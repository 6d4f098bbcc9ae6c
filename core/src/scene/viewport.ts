import { type Bounds, getBoundsCenter } from '../geometry/bounds';
import type { Point } from '../records/fields';

const MIN_FITTED_EXTENT_M = 1;

/** The zoom range of an editor. */
export const MIN_PX_PER_M = 1;
export const MAX_PX_PER_M = 600;

export interface Size {
  widthPx: number;
  heightPx: number;
}

/** Maps plan metres to the pixels of a drawing surface. */
export interface Viewport extends Size {
  pxPerM: number;
  /** The pixel position of the plan's origin. */
  originXPx: number;
  originYPx: number;
}

export function getScreenBounds({ widthPx, heightPx }: Size): Bounds {
  return { minX: 0, minY: 0, maxX: widthPx, maxY: heightPx };
}

export function convertToScreen(point: Point, viewport: Viewport): Point {
  return {
    x: point.x * viewport.pxPerM + viewport.originXPx,
    y: point.y * viewport.pxPerM + viewport.originYPx,
  };
}

export function convertToPlan(screenPoint: Point, viewport: Viewport): Point {
  return {
    x: (screenPoint.x - viewport.originXPx) / viewport.pxPerM,
    y: (screenPoint.y - viewport.originYPx) / viewport.pxPerM,
  };
}

/** Returns the viewport that shows the plan position `center` in the middle of `size`. */
export function centerViewport(center: Point, pxPerM: number, size: Size): Viewport {
  return {
    widthPx: size.widthPx,
    heightPx: size.heightPx,
    pxPerM,
    originXPx: size.widthPx / 2 - center.x * pxPerM,
    originYPx: size.heightPx / 2 - center.y * pxPerM,
  };
}

/** Returns the viewport that shows `bounds` as large as possible, with `paddingPx` on each side. */
export function fitViewport(bounds: Bounds, size: Size, paddingPx: number): Viewport {
  const widthM = Math.max(bounds.maxX - bounds.minX, MIN_FITTED_EXTENT_M);
  const heightM = Math.max(bounds.maxY - bounds.minY, MIN_FITTED_EXTENT_M);
  const pxPerM = Math.min(
    Math.max(size.widthPx - 2 * paddingPx, 1) / widthM,
    Math.max(size.heightPx - 2 * paddingPx, 1) / heightM,
  );
  return centerViewport(getBoundsCenter(bounds), pxPerM, size);
}
