import { areBoundsOverlapping, type Bounds } from '../geometry/bounds';
import type { Point } from '../records/fields';
import { PALETTE } from '../theme/palette';
import type { Primitive, RectPrimitive, TextPrimitive } from './primitives';
import { getMaxTextWidthPx } from './textWidth';

// Half the cap height of Roboto, in units of the font size.
const BASELINE_OFFSET_EM = 0.355;
export const LINE_HEIGHT_EM = 1.2;
export const BACKING_PADDING_PX = 1.5;
const BACKING_OPACITY = 0.86;
const BACKING_RADIUS_PX = 3;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

export interface LabelOptions extends Partial<
  Pick<TextPrimitive, 'fill' | 'fontWeight' | 'textAnchor'>
> {
  fontSize: number;
  /** The fill of a translucent box that keeps the text readable over lines and colours. */
  backingColor?: string;
}

// A stroke around the glyphs would be written to a PDF as a second copy of the text.
function createBacking(label: TextPrimitive, centerY: number, fill: string): RectPrimitive {
  const textWidthPx = estimateTextWidthPx(label.text, label.fontSize);
  const heightPx = label.fontSize * LINE_HEIGHT_EM;
  return {
    type: 'rect',
    x: label.x - textWidthPx * ANCHOR_FRACTIONS[label.textAnchor] - BACKING_PADDING_PX,
    y: centerY - heightPx / 2,
    width: textWidthPx + 2 * BACKING_PADDING_PX,
    height: heightPx,
    rx: BACKING_RADIUS_PX,
    fill,
    fillOpacity: BACKING_OPACITY,
  };
}

/** Creates text that is vertically centred on the screen position `position`. */
export function createLabel(
  text: string,
  position: Point,
  { backingColor, ...style }: LabelOptions,
): Primitive[] {
  const label: TextPrimitive = {
    type: 'text',
    text,
    x: position.x,
    y: position.y + style.fontSize * BASELINE_OFFSET_EM,
    fill: PALETTE.text,
    fontWeight: 500,
    textAnchor: 'middle',
    ...style,
  };
  if (backingColor === undefined) return [label];
  return [createBacking(label, position.y, backingColor), label];
}

export function estimateTextWidthPx(text: string, fontSize: number): number {
  return getMaxTextWidthPx(text, { fontSizePx: fontSize, fontWeight: 500 });
}

export function estimateLabelBounds(text: string, center: Point, fontSize: number): Bounds {
  const halfWidthPx = estimateTextWidthPx(text, fontSize) / 2;
  const halfHeightPx = (fontSize * LINE_HEIGHT_EM) / 2;
  return {
    minX: center.x - halfWidthPx,
    minY: center.y - halfHeightPx,
    maxX: center.x + halfWidthPx,
    maxY: center.y + halfHeightPx,
  };
}

/** Keeps each of `candidates`, in order of priority, that overlaps no earlier one and no obstacle. */
export function removeOverlappingLabels<Candidate extends { bounds: Bounds }>(
  candidates: readonly Candidate[],
  obstacles: readonly Bounds[] = [],
): Candidate[] {
  const occupiedBounds = [...obstacles];
  return candidates.filter(({ bounds }) => {
    if (occupiedBounds.some((other) => areBoundsOverlapping(bounds, other))) return false;
    // Candidates come mostly in order of position, so the latest is the likeliest to overlap.
    occupiedBounds.unshift(bounds);
    return true;
  });
}
