import { convertAllToScreen } from '../plan/scene/screenPoints';
import type { Point } from '../records/fields';
import {
  buildPolygonPath,
  type GroupPrimitive,
  type PathPrimitive,
  roundPixel,
  type Scene,
} from '../scene/primitives';
import type { Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import type { Ring } from './lattice';
import type { TopoMap } from './topoMap';

const CONTOUR_PAINT = { stroke: PALETTE.text, strokeWidth: 0.6, opacity: 0.28 };

function formatMidpoint(first: Point, second: Point): string {
  return `${roundPixel((first.x + second.x) / 2)} ${roundPixel((first.y + second.y) / 2)}`;
}

/** Builds a closed quadratic spline through the midpoints of the edges of `screenPoints`. */
function buildSplinePath(screenPoints: readonly Point[]): string {
  const segments = screenPoints.map((point, index) => {
    const previous = screenPoints.at(index - 1) ?? point;
    const next = screenPoints[(index + 1) % screenPoints.length] ?? point;
    const move = index === 0 ? `M${formatMidpoint(previous, point)}` : '';
    return `${move}Q${roundPixel(point.x)} ${roundPixel(point.y)} ${formatMidpoint(point, next)}`;
  });
  return `${segments.join('')}Z`;
}

export function buildRingsPath(rings: readonly Ring[], viewport: Viewport): string {
  return rings.map((ring) => buildSplinePath(convertAllToScreen(ring, viewport))).join('');
}

export function clipToOutline(
  children: Scene,
  outline: readonly Point[],
  viewport: Viewport,
): GroupPrimitive {
  const clipPathData = buildPolygonPath(convertAllToScreen(outline, viewport));
  return { type: 'group', clipPathData, children };
}

/** Draws one path for each band of `topoMap`. They extend past the outline. */
export function buildBandScene(
  topoMap: TopoMap,
  viewport: Viewport,
  { hasContours }: { hasContours: boolean },
): Scene {
  const fills = topoMap.bands.map(({ rings, color }): PathPrimitive => {
    return { type: 'path', d: buildRingsPath(rings, viewport), fill: color, fillRule: 'evenodd' };
  });
  // The edge of the lowest band is the edge of the lattice, not a contour.
  const contourPaths = hasContours ? fills.slice(1).map(({ d }) => d) : [];
  if (contourPaths.length === 0) return fills;
  return [...fills, { type: 'path', d: contourPaths.join(''), ...CONTOUR_PAINT }];
}
