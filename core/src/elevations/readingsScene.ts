import { maxBy, memoize, minBy } from 'es-toolkit';

import {
  type Bounds,
  expandBounds,
  getBounds,
  isPointInBounds,
  translateBounds,
} from '../geometry/bounds';
import type { UnitSystem } from '../records/company';
import type { Point } from '../records/fields';
import { createLabel, estimateLabelBounds, removeOverlappingLabels } from '../scene/labels';
import type { CirclePrimitive, Scene } from '../scene/primitives';
import { convertToScreen, getScreenBounds, type Viewport } from '../scene/viewport';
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
  /** The space kept free around each label, except those of the high, the low and outliers. */
  labelMarginPx?: number;
}

interface ChipStyle {
  text: string;
  fill: string;
  textColor: string;
  /** Relative to the chip's centre. */
  bounds: Bounds;
}

interface ReadingChip {
  elevation: NodeElevation;
  center: Point;
  style: ChipStyle;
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

function createChipStyle(valueMm: number, scale: ColorScale, units: UnitSystem): ChipStyle {
  const text = formatElevationValue(valueMm, units);
  return {
    text,
    fill: getScaleColor(scale, valueMm),
    textColor: getScaleTextColor(scale, valueMm),
    bounds: expandBounds(estimateLabelBounds(text, { x: 0, y: 0 }, FONT_SIZE), CHIP_PADDING_PX),
  };
}

function buildChipScene({ elevation: { isExcluded }, center, style, bounds }: ReadingChip): Scene {
  const textColor = isExcluded ? PALETTE.secondaryText : style.textColor;
  return [
    {
      type: 'rect',
      x: bounds.minX,
      y: bounds.minY,
      width: bounds.maxX - bounds.minX,
      height: bounds.maxY - bounds.minY,
      rx: 6,
      fill: isExcluded ? PALETTE.background : style.fill,
    },
    ...createLabel(style.text, center, { fontSize: FONT_SIZE, fill: textColor }),
  ];
}

/** Has no stroke, which would make a reading near 0 look like an unmeasured node. */
function createUnlabeledDot({ center, style }: ReadingChip): CirclePrimitive {
  return { type: 'circle', cx: center.x, cy: center.y, r: 3, fill: style.fill };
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
  { contourIntervalMm, units, labelMarginPx = 0 }: ReadingsSceneOptions,
): Scene {
  const included = grid.elevations.filter(({ isExcluded }) => !isExcluded);
  const extremes = [maxBy, minBy].map((pick) => pick(included, ({ valueMm }) => valueMm));
  const valuesMm = included.map(({ valueMm }) => valueMm);
  const scale = createElevationScale(valuesMm, contourIntervalMm);
  // Readings are typed in steps of 0.1 in or 1 mm, so most share their value with others.
  const getStyle = memoize((valueMm: number) => createChipStyle(valueMm, scale, units));
  const visibleBounds = expandBounds(getScreenBounds(viewport), 2 * FONT_SIZE);
  const isVisible = (point: Point): boolean =>
    isPointInBounds(convertToScreen(point, viewport), visibleBounds);

  const referenceCenters = grid.elevations
    .filter(({ reading }) => !reading)
    .map((reference) => convertToScreen(reference, viewport));
  const chips = grid.elevations
    .filter((elevation) => elevation.reading && isVisible(elevation))
    .map((elevation): ReadingChip => {
      const center = convertToScreen(elevation, viewport);
      const style = getStyle(elevation.valueMm);
      const bounds = translateBounds(style.bounds, center);
      const priority =
        (grid.outlierNodeIds.has(elevation.nodeId) ? OUTLIER_PRIORITY : 0) +
        (extremes.includes(elevation) ? EXTREME_PRIORITY : 0);
      return { elevation, center, style, bounds, priority };
    })
    .sort(compareChips);
  const obstacles = referenceCenters.map((center) =>
    expandBounds(getBounds([center]), REFERENCE_RADIUS_PX),
  );
  const candidates = chips.map((chip) => ({
    chip,
    bounds: chip.priority > 0 ? chip.bounds : expandBounds(chip.bounds, labelMarginPx),
  }));
  const labeledChips = new Set(
    removeOverlappingLabels(candidates, obstacles).map(({ chip }) => chip),
  );

  return [
    ...grid.route
      .filter((node) => !grid.elevationsByNodeId.has(node.nodeId) && isVisible(node))
      .flatMap((node) => buildUnmeasuredNodeScene(node, convertToScreen(node, viewport), grid)),
    ...chips.filter((chip) => !labeledChips.has(chip)).map(createUnlabeledDot),
    ...[...labeledChips].flatMap(buildChipScene),
    ...chips
      .filter(({ elevation }) => grid.outlierNodeIds.has(elevation.nodeId))
      .flatMap(({ bounds }) => buildWarningBadge({ x: bounds.maxX, y: bounds.minY - 2 }, '!')),
    ...referenceCenters.flatMap((center) => buildReferenceMarker(center, REFERENCE_RADIUS_PX)),
  ];
}
