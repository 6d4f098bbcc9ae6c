import type { UnitSystem } from '../records/company';
import type { Point } from '../records/fields';
import { PALETTE } from '../theme/palette';
import { getElevationUnit } from '../units/conversion';
import { buildDistanceAxis, buildValueAxis, getAxisFraction } from './chartAxes';
import { createLabel } from './labels';
import { buildPolylinePath, type PathPrimitive, type Primitive, type Scene } from './primitives';
import type { Size } from './viewport';

const MARGIN_PX = { left: 44, right: 20, top: 22, bottom: 28 };
const LEGEND_ROW_HEIGHT_PX = 20;
const LEGEND_ENTRY_WIDTH_PX = 104;
const LEGEND_SAMPLE_WIDTH_PX = 16;
const MIN_TICK_COUNT = 3;
const X_TICK_SPACING_PX = 70;
const Y_TICK_SPACING_PX = 44;
const MIN_Y_LABEL_SPACING_PX = 14;
const TICK_LABEL_STYLE = { fontSize: 11, fontWeight: 400, fill: PALETTE.secondaryText } as const;

export interface ChartPoint {
  distM: number;
  valueMm: number;
}

export interface ChartSeries {
  points: readonly ChartPoint[];
  color: string;
  dashArray?: string;
  hasMarkers?: boolean;
  /** The series' entry in the legend. */
  label?: string;
}

export interface LineChartOptions {
  /** From front to back. */
  series: readonly ChartSeries[];
  size: Size;
  units: UnitSystem;
  /** Draws the distance upward and the value to the right. */
  isVertical?: boolean;
}

function createSeriesLine(points: Point[], { color, dashArray }: ChartSeries): PathPrimitive {
  return {
    type: 'path',
    d: buildPolylinePath(points),
    stroke: color,
    strokeWidth: dashArray === undefined ? 2.5 : 2,
    strokeDasharray: dashArray,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

function buildSeriesScene(points: Point[], series: ChartSeries): Scene {
  const markedPoints = series.hasMarkers || points.length === 1 ? points : [];
  const markers = markedPoints.map(({ x, y }): Primitive => ({
    type: 'circle',
    cx: x,
    cy: y,
    r: 3.5,
    fill: PALETTE.surface,
    stroke: series.color,
    strokeWidth: 2,
  }));
  return [createSeriesLine(points, series), ...markers];
}

function buildLegendEntry(series: ChartSeries, { x, y }: Point): Scene {
  const sampleEnd = { x: x + LEGEND_SAMPLE_WIDTH_PX, y };
  return [
    createSeriesLine([{ x: x + 2, y }, sampleEnd], series),
    ...createLabel(
      series.label ?? '',
      { x: sampleEnd.x + 6, y },
      { ...TICK_LABEL_STYLE, fontSize: 12, textAnchor: 'start' },
    ),
  ];
}

function createGridLine(start: Point, end: Point, isZero: boolean): PathPrimitive {
  const stroke = isZero ? PALETTE.disabled : PALETTE.divider;
  return { type: 'path', d: buildPolylinePath([start, end]), stroke, strokeWidth: 1 };
}

/** Builds a chart of values over a distance, with its axes and legend. */
export function buildLineChartScene({ series, size, units, isVertical }: LineChartOptions): Scene {
  const legendSeries = series.filter(({ label }) => label !== undefined);
  const legendColumnCount = Math.max(1, Math.floor(size.widthPx / LEGEND_ENTRY_WIDTH_PX));
  const legendTop =
    size.heightPx - Math.ceil(legendSeries.length / legendColumnCount) * LEGEND_ROW_HEIGHT_PX;
  const { left, top } = MARGIN_PX;
  const right = size.widthPx - MARGIN_PX.right;
  const bottom = legendTop - MARGIN_PX.bottom;

  const points = series.flatMap((entry) => entry.points);
  const xTickCount = Math.max(MIN_TICK_COUNT, Math.round((right - left) / X_TICK_SPACING_PX));
  const yTickCount = Math.max(MIN_TICK_COUNT, Math.round((bottom - top) / Y_TICK_SPACING_PX));
  const valuesMm = points.map(({ valueMm }) => valueMm);
  const distancesM = points.map(({ distM }) => distM);
  const valueAxis = buildValueAxis(valuesMm, isVertical ? xTickCount : yTickCount, units);
  const distanceAxis = buildDistanceAxis(distancesM, isVertical ? yTickCount : xTickCount, units);
  const [xAxis, yAxis] = isVertical ? [valueAxis, distanceAxis] : [distanceAxis, valueAxis];

  const getX = (value: number): number => left + getAxisFraction(value, xAxis) * (right - left);
  const getY = (value: number): number => bottom - getAxisFraction(value, yAxis) * (bottom - top);
  const projectPoint = ({ distM, valueMm }: ChartPoint): Point =>
    isVertical ? { x: getX(valueMm), y: getY(distM) } : { x: getX(distM), y: getY(valueMm) };
  // A short chart labels only every nth tick, counted from 0.
  const yLabelStep = Math.ceil(
    (MIN_Y_LABEL_SPACING_PX * (yAxis.ticks.length - 1)) / (bottom - top),
  );
  const zeroIndex = yAxis.ticks.findIndex(({ value }) => value === 0);
  const labeledYTicks = yAxis.ticks.filter(
    (_tick, index) => (index - zeroIndex) % yLabelStep === 0,
  );
  const yLabelStyle = { ...TICK_LABEL_STYLE, textAnchor: 'end' } as const;
  const unitPosition = isVertical ? { x: size.widthPx, y: bottom } : { x: left - 10, y: 6 };

  return [
    ...valueAxis.ticks.map(({ value: valueMm }) =>
      createGridLine(
        projectPoint({ distM: 0, valueMm }),
        projectPoint({ distM: distanceAxis.max, valueMm }),
        valueMm === 0,
      ),
    ),
    ...xAxis.ticks.flatMap(({ value, label }) =>
      createLabel(label, { x: getX(value), y: bottom + 16 }, TICK_LABEL_STYLE),
    ),
    ...labeledYTicks.flatMap(({ value, label }) =>
      createLabel(label, { x: left - 10, y: getY(value) }, yLabelStyle),
    ),
    ...createLabel(getElevationUnit(units), unitPosition, yLabelStyle),
    ...[...series]
      .reverse()
      .flatMap((entry) => buildSeriesScene(entry.points.map(projectPoint), entry)),
    ...legendSeries.flatMap((entry, index) =>
      buildLegendEntry(entry, {
        x: (index % legendColumnCount) * LEGEND_ENTRY_WIDTH_PX,
        y: legendTop + (Math.floor(index / legendColumnCount) + 0.6) * LEGEND_ROW_HEIGHT_PX,
      }),
    ),
  ];
}
