import { areBoundsOverlapping, type Bounds } from '../geometry/bounds';
import type { Point } from '../records/fields';
import { PALETTE } from '../theme/palette';
import type { TextPrimitive } from './primitives';

// The mean advance and half the cap height of Roboto, in units of the font size.
const CHARACTER_WIDTH_EM = 0.57;
const BASELINE_OFFSET_EM = 0.355;
const LINE_HEIGHT_EM = 1.2;
const HALO_WIDTH_PX = 3;

export interface LabelOptions extends Partial<
  Pick<TextPrimitive, 'fill' | 'fontWeight' | 'textAnchor' | 'transform'>
> {
  fontSize: number;
  /** An outline that keeps the text readable over lines and colours. */
  haloColor?: string;
}

/** Creates text that is vertically centred on the screen position `position`. */
export function createLabel(
  text: string,
  position: Point,
  { haloColor, ...style }: LabelOptions,
): TextPrimitive[] {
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
  if (haloColor === undefined) return [label];
  // react-native-svg has no paint-order, so the halo is a second text behind the first.
  const halo: TextPrimitive = {
    ...label,
    fill: haloColor,
    stroke: haloColor,
    strokeWidth: HALO_WIDTH_PX,
    strokeLinejoin: 'round',
  };
  return [halo, label];
}

export function estimateTextWidthPx(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_EM;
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
