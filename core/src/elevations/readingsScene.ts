import { maxBy, minBy } from 'es-toolkit';

import { type Bounds, expandBounds, getBounds, isPointInBounds } from '../geometry/bounds';
import type { UnitSystem } from '../records/company';
import type { Point } from '../records/fields';
import { createLabel, estimateLabelBounds, removeOverlappingLabels } from '../scene/labels';
import type { CirclePrimitive, Scene } from '../scene/primitives';
import { convertToScreen, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import {
  type ColorScale,
  createElevationScale,
  getScaleColor,
  getScaleTextColor,
} from '../topo/colorScale';
import { buildReferenceMarker } from '../topo/markers';
import { formatElevationValue } from '../units/format';
import type { NodeElevation } from './computeElevations';
import type { ElevationGrid } from './elevationGrid';
import type { SurveyNode } from './surveyNodes';

const FONT_SIZE = 12;
const CHIP_PADDING_PX = 3;
const REFERENCE_RADIUS_PX = 9;
const BADGE_RADIUS_PX = 7;
const OUTLIER_PRIORITY = 2;
const EXTREME_PRIORITY = 1;

interface ReadingsSceneOptions {
  contourIntervalMm: number;
  units: UnitSystem;
}

interface ReadingChip {
  elevation: NodeElevation;
  center: Point;
  text: string;
  bounds: Bounds;
  /** Of two overlapping labels, the one with the higher priority is kept. */
  priority: number;
}

function createDot({ x, y }: Point, radiusPx: number, fill: string): CirclePrimitive {
  return { type: 'circle', cx: x, cy: y, r: radiusPx, fill, stroke: PALETTE.mutedLine };
}

function buildWarningBadge(center: Point, text: string): Scene {
  return [
    { ...createDot(center, BADGE_RADIUS_PX, PALETTE.warningFill), stroke: PALETTE.warning },
    ...createLabel(text, center, { fontSize: 11, fontWeight: 700, fill: PALETTE.warning }),
  ];
}

function buildChipScene(
  { elevation, center, text, bounds }: ReadingChip,
  scale: ColorScale,
): Scene {
  const { valueMm, isExcluded } = elevation;
  const textColor = isExcluded ? PALETTE.secondaryText : getScaleTextColor(scale, valueMm);
  return [
    {
      type: 'rect',
      x: bounds.minX,
      y: bounds.minY,
      width: bounds.maxX - bounds.minX,
      height: bounds.maxY - bounds.minY,
      rx: 6,
      fill: isExcluded ? PALETTE.background : getScaleColor(scale, valueMm),
    },
    ...createLabel(text, center, { fontSize: FONT_SIZE, fill: textColor }),
  ];
}

function buildUnmeasuredNodeScene(node: SurveyNode, center: Point, grid: ElevationGrid): Scene {
  if (grid.foreignNodeIds.has(node.nodeId)) return buildWarningBadge(center, '?');
  if (!node.isProposed) return [createDot(center, 1, PALETTE.mutedLine)];
  return [{ ...createDot(center, 4, PALETTE.surface), strokeWidth: 1.5 }];
}

function compareChips(first: ReadingChip, second: ReadingChip): number {
  return (
    second.priority - first.priority ||
    first.elevation.y - second.elevation.y ||
    first.elevation.x - second.elevation.x
  );
}

/** Draws the reference, each reading as a coloured value, and each other node as a ring. */
export function buildReadingsScene(
  grid: ElevationGrid,
  viewport: Viewport,
  { contourIntervalMm, units }: ReadingsSceneOptions,
): Scene {
  const included = grid.elevations.filter(({ isExcluded }) => !isExcluded);
  const extremes = [maxBy, minBy].map((pick) => pick(included, ({ valueMm }) => valueMm));
  const valuesMm = included.map(({ valueMm }) => valueMm);
  const scale = createElevationScale(valuesMm, contourIntervalMm);
  const screenBounds = { minX: 0, minY: 0, maxX: viewport.widthPx, maxY: viewport.heightPx };
  const visibleBounds = expandBounds(screenBounds, 2 * FONT_SIZE);
  const isVisible = (point: Point): boolean =>
    isPointInBounds(convertToScreen(point, viewport), visibleBounds);

  const referenceCenters = grid.elevations
    .filter(({ reading }) => !reading)
    .map((reference) => convertToScreen(reference, viewport));
  const chips = grid.elevations
    .filter((elevation) => elevation.reading && isVisible(elevation))
    .map((elevation): ReadingChip => {
      const center = convertToScreen(elevation, viewport);
      const text = formatElevationValue(elevation.valueMm, units);
      const bounds = expandBounds(estimateLabelBounds(text, center, FONT_SIZE), CHIP_PADDING_PX);
      const priority =
        (grid.outlierNodeIds.has(elevation.nodeId) ? OUTLIER_PRIORITY : 0) +
        (extremes.includes(elevation) ? EXTREME_PRIORITY : 0);
      return { elevation, center, text, bounds, priority };
    })
    .sort(compareChips);
  const obstacles = referenceCenters.map((center) =>
    expandBounds(getBounds([center]), REFERENCE_RADIUS_PX),
  );
  const labeledChips = new Set(removeOverlappingLabels(chips, obstacles));

  return [
    ...grid.route
      .filter((node) => !grid.elevationsByNodeId.has(node.nodeId) && isVisible(node))
      .flatMap((node) => buildUnmeasuredNodeScene(node, convertToScreen(node, viewport), grid)),
    ...chips
      .filter((chip) => !labeledChips.has(chip))
      .map(({ center, elevation }) =>
        createDot(center, 3, getScaleColor(scale, elevation.valueMm)),
      ),
    ...[...labeledChips].flatMap((chip) => buildChipScene(chip, scale)),
    ...chips
      .filter(({ elevation }) => grid.outlierNodeIds.has(elevation.nodeId))
      .flatMap(({ bounds }) => buildWarningBadge({ x: bounds.maxX, y: bounds.minY - 2 }, '!')),
    ...referenceCenters.flatMap((center) => buildReferenceMarker(center, REFERENCE_RADIUS_PX)),
  ];
}
