import type { UnitSystem } from '../../records/company';
import type { Point } from '../../records/fields';
import type { Plan } from '../../records/plan';
import { createLabel } from '../../scene/labels';
import { buildPolylinePath, type Scene } from '../../scene/primitives';
import type { Viewport } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { getDistanceUnit, MM_PER_METER, MM_PER_UNIT } from '../../units/conversion';

const MAX_BAR_WIDTH_PX = 110;
const TICK_HEIGHT_PX = 5;
const ROUND_LENGTHS = [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2];
const MIN_LENGTH = 0.1;

/** Draws a bar of a round length that runs right from `screenStart`, with its label above it. */
export function buildScaleBarScene(
  plan: Plan,
  viewport: Viewport,
  units: UnitSystem,
  screenStart: Point,
): Scene {
  if (!plan.isScaled) return [];
  const unit = getDistanceUnit(units);
  const pxPerUnit = (viewport.pxPerM * MM_PER_UNIT[unit]) / MM_PER_METER;
  const length = ROUND_LENGTHS.find((value) => value * pxPerUnit <= MAX_BAR_WIDTH_PX) ?? MIN_LENGTH;
  const { x, y } = screenStart;
  const endX = x + length * pxPerUnit;
  const d = buildPolylinePath([
    { x, y: y - TICK_HEIGHT_PX },
    { x, y },
    { x: endX, y },
    { x: endX, y: y - TICK_HEIGHT_PX },
  ]);
  return [
    { type: 'path', d, stroke: PALETTE.text, strokeWidth: 1 },
    ...createLabel(
      `${length} ${unit}`,
      { x, y: y - 3 * TICK_HEIGHT_PX },
      { fontSize: 11, fontWeight: 400, textAnchor: 'start', fill: PALETTE.secondaryText },
    ),
  ];
}
