import { filterItemsByKind, getItemPosition } from '../plan/drawing';
import { buildCrackLine, listCrackScreenPoints } from '../plan/scene/cracksScene';
import { buildSymbolsScene, MARKER_RADIUS_PX } from '../plan/scene/markersScene';
import type { PlanSymbol } from '../records/company';
import type { PlanItem } from '../records/planItem';
import { convertToScreen, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import type { Annotation } from './keyPoints';
import { getMarkerBounds } from './markers';

// A red crack on a red band needs a white edge to be seen.
const CRACK_HALO_PAINT = { stroke: PALETTE.surface, strokeWidth: 4.5 };

export function annotateCracks(planItems: readonly PlanItem[], viewport: Viewport): Annotation {
  const scene = filterItemsByKind(planItems, 'crack').flatMap((crack) => {
    const line = buildCrackLine(listCrackScreenPoints(crack, viewport));
    return [{ ...line, ...CRACK_HALO_PAINT }, line];
  });
  return { scene, obstacles: [] };
}

export function annotateSymbols(
  planItems: readonly PlanItem[],
  symbols: readonly PlanSymbol[],
  viewport: Viewport,
): Annotation {
  const obstacles = filterItemsByKind(planItems, 'symbol').map((item) =>
    getMarkerBounds(convertToScreen(getItemPosition(item), viewport), MARKER_RADIUS_PX),
  );
  return { scene: buildSymbolsScene(planItems, symbols, viewport), obstacles };
}
