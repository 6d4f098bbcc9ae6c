import { clamp } from 'es-toolkit';

import {
  areBoundsOverlapping,
  type Bounds,
  expandBounds,
  getBounds,
  getBoundsCenter,
} from '../geometry/bounds';
import type { Point } from '../records/fields';
import { createLabel, estimateLabelBounds, estimateTextWidthPx } from '../scene/labels';
import { type Primitive, roundPixel } from '../scene/primitives';
import type { Size } from '../scene/viewport';
import { PALETTE } from '../theme/palette';

export const REFERENCE_MARKER_RADIUS_PX = 9;
export const POINT_MARKER_RADIUS_PX = 4.5;
const CALLOUT_PADDING_PX = 4;
const CALLOUT_GAP_PX = 13;

/** Draws the surveyor's benchmark: a circle with two opposite quarters filled. */
export function buildReferenceMarker(
  screenPoint: Point,
  radiusPx: number = REFERENCE_MARKER_RADIUS_PX,
): Primitive[] {
  const cx = roundPixel(screenPoint.x);
  const cy = roundPixel(screenPoint.y);
  const buildQuarter = (offsetPx: number): string =>
    `M${cx} ${cy}v${-offsetPx}a${radiusPx} ${radiusPx} 0 0 1 ${offsetPx} ${offsetPx}Z`;
  const ring = { fill: PALETTE.surface, stroke: PALETTE.text, strokeWidth: 1.5 };
  return [
    { type: 'circle', cx, cy, r: radiusPx, ...ring },
    { type: 'path', d: buildQuarter(radiusPx) + buildQuarter(-radiusPx), fill: PALETTE.text },
  ];
}

export function buildPointMarker({ x, y }: Point, color: string): Primitive {
  const paint = { fill: PALETTE.surface, stroke: color, strokeWidth: 2 };
  return { type: 'circle', cx: x, cy: y, r: POINT_MARKER_RADIUS_PX, ...paint };
}

export function getMarkerBounds(screenPoint: Point, radiusPx: number): Bounds {
  return expandBounds(getBounds([screenPoint]), radiusPx);
}

/** Text on a filled tag beside the screen position `anchor`. */
export interface Callout {
  text: string;
  anchor: Point;
  fontSize: number;
  color: string;
  /** Tries the position below the anchor first. */
  prefersBelow?: boolean;
}

/** Returns the bounds of `callout` at the first free position above or below its anchor. */
export function layOutCallout(
  { text, anchor, fontSize, prefersBelow }: Callout,
  size: Size,
  obstacles: readonly Bounds[] = [],
): Bounds {
  const marginPx = estimateTextWidthPx(text, fontSize) / 2 + 2 * CALLOUT_PADDING_PX;
  const isAnchorVisible = anchor.x >= 0 && anchor.x <= size.widthPx;
  const x = isAnchorVisible ? clamp(anchor.x, marginPx, size.widthPx - marginPx) : anchor.x;
  const getBoundsAt = (offsetYPx: number): Bounds =>
    expandBounds(
      estimateLabelBounds(text, { x, y: anchor.y + offsetYPx }, fontSize),
      CALLOUT_PADDING_PX,
    );
  const isFree = (bounds: Bounds): boolean =>
    bounds.minY >= 0 &&
    bounds.maxY <= size.heightPx &&
    !obstacles.some((obstacle) => areBoundsOverlapping(bounds, obstacle));
  const stepPx = (CALLOUT_GAP_PX + fontSize * 0.7) * (prefersBelow ? 1 : -1);
  const candidates = [stepPx, -stepPx, 2 * stepPx, -2 * stepPx].map(getBoundsAt);
  return candidates.find(isFree) ?? getBoundsAt(stepPx);
}

export function buildCallout({ text, fontSize, color }: Callout, bounds: Bounds): Primitive[] {
  const { minX: x, minY: y, maxX, maxY } = bounds;
  return [
    { type: 'rect', x, y, width: maxX - x, height: maxY - y, rx: 6, fill: color },
    ...createLabel(text, getBoundsCenter(bounds), { fontSize, fill: PALETTE.surface }),
  ];
}
