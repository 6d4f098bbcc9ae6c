import { PALETTE } from '../theme/palette';
import { roundPixel, type Scene } from './primitives';
import type { Viewport } from './viewport';

const MIN_DOT_SPACING_PX = 16;
const DOT_SIZE_PX = 1.5;

/** Builds the editor's dotted background, which moves with the plan and implies no scale. */
export function buildDotGridScene({
  widthPx,
  heightPx,
  pxPerM,
  originXPx,
  originYPx,
}: Viewport): Scene {
  const spacingPx = pxPerM * 2 ** Math.ceil(Math.log2(MIN_DOT_SPACING_PX / pxPerM));
  const startXPx = roundPixel((originXPx % spacingPx) - spacingPx);
  let d = '';
  for (let yPx = originYPx % spacingPx; yPx < heightPx; yPx += spacingPx) {
    d += `M${startXPx} ${roundPixel(yPx)}H${widthPx}`;
  }
  const strokeDasharray = `${DOT_SIZE_PX} ${roundPixel(spacingPx - DOT_SIZE_PX)}`;
  return [{ type: 'path', d, stroke: PALETTE.disabled, strokeWidth: DOT_SIZE_PX, strokeDasharray }];
}
