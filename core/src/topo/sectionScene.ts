import { formatIndexAsLetters } from '../geometry/walls';
import { convertAllToScreen } from '../plan/scene/screenPoints';
import type { UnitSystem } from '../records/company';
import type { Point } from '../records/fields';
import { createLabel } from '../scene/labels';
import { buildLineChartScene } from '../scene/lineChart';
import { buildPolylinePath, type Primitive, roundPixel, type Scene } from '../scene/primitives';
import type { Size, Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import type { Section } from './section';

const ENDPOINT_PAINT = { r: 11, fill: PALETTE.selection, stroke: PALETTE.surface, strokeWidth: 2 };
const ENDPOINT_LABEL_STYLE = { fontSize: 12, fontWeight: 700, fill: PALETTE.surface } as const;

/** Draws a dot at each of `points`. They form one path, since a survey can have thousands. */
export function buildSectionTargetsScene(points: readonly Point[], viewport: Viewport): Scene {
  const d = convertAllToScreen(points, viewport)
    .map(({ x, y }) => `M${roundPixel(x)} ${roundPixel(y)}h0.01`)
    .join('');
  return [
    { type: 'path', d, stroke: PALETTE.surface, strokeWidth: 9, strokeLinecap: 'round' },
    { type: 'path', d, stroke: PALETTE.selection, strokeWidth: 6, strokeLinecap: 'round' },
  ];
}

/** Draws the ends that are chosen so far, lettered A and B, and the line between them. */
export function buildSectionLineScene(endpoints: readonly Point[], viewport: Viewport): Scene {
  if (endpoints.length === 0) return [];
  const screenPoints = convertAllToScreen(endpoints, viewport);
  const d = buildPolylinePath(screenPoints);
  return [
    { type: 'path', d, stroke: PALETTE.surface, strokeWidth: 5.5 },
    { type: 'path', d, stroke: PALETTE.selection, strokeWidth: 2.5 },
    ...screenPoints.flatMap((point, index): Primitive[] => [
      { type: 'circle', cx: point.x, cy: point.y, ...ENDPOINT_PAINT },
      ...createLabel(formatIndexAsLetters(index), point, ENDPOINT_LABEL_STYLE),
    ]),
  ];
}

export function buildSectionChartScene(section: Section, size: Size, units: UnitSystem): Scene {
  const { start, end, lengthM, readings, profileRuns } = section;
  const straightLine = [
    { distM: 0, valueMm: start.valueMm },
    { distM: lengthM, valueMm: end.valueMm },
  ];
  const series = [
    // One series for each reading, so that no line joins them across an unmeasured stretch.
    ...readings.map((reading) => ({ points: [reading], color: PALETTE.brand, hasMarkers: true })),
    ...profileRuns.map((points) => ({ points, color: PALETTE.brand })),
    { points: straightLine, color: PALETTE.mutedLine, dashArray: '4 4' },
  ];
  return buildLineChartScene({ series, size, units });
}
