import type { UnitSystem } from '../records/company';
import { createLabel } from '../scene/labels';
import type { RectPrimitive, Scene } from '../scene/primitives';
import { PALETTE } from '../theme/palette';
import { formatElevation } from '../units/format';
import type { ColorScale } from './colorScale';
import type { Topo } from './surveyTopo';

export const LEGEND_BAR_HEIGHT_PX = 10;
export const LEGEND_HEIGHT_PX = 32;
const LABEL_CENTER_Y_PX = 23;
const LABEL_STYLE = { fontSize: 12, fontWeight: 400, fill: PALETTE.secondaryText } as const;

const DIRECTION_WORDS = {
  elevation: { low: 'lower', high: 'higher' },
  change: { low: 'dropped', high: 'rose' },
};

export function getLegendLabels(
  { kind, scale }: Topo,
  units: UnitSystem,
): { low: string; high: string } {
  return {
    low: `${formatElevation(-scale.limitMm, units)} ${DIRECTION_WORDS[kind].low}`,
    high: `${formatElevation(scale.limitMm, units)} ${DIRECTION_WORDS[kind].high}`,
  };
}

/** Draws the colours of `scale`, without labels, `LEGEND_BAR_HEIGHT_PX` high. */
export function buildLegendBarScene({ bands, limitMm }: ColorScale, widthPx: number): Scene {
  // Each band extends to the end of the bar, under the next ones, so that no seam shows.
  const children = bands.map(({ fromMm, color }): RectPrimitive => {
    const x = ((fromMm + limitMm) / (2 * limitMm)) * widthPx;
    return { type: 'rect', x, y: 0, width: widthPx - x, height: LEGEND_BAR_HEIGHT_PX, fill: color };
  });
  const radius = LEGEND_BAR_HEIGHT_PX / 2;
  const arc = `a${radius} ${radius} 0 0 1 0`;
  const clipPathData = `M${radius} 0H${widthPx - radius}${arc} ${2 * radius}H${radius}${arc} ${-2 * radius}Z`;
  return [{ type: 'group', clipPathData, children }];
}

/** Draws the bar with its labels, `LEGEND_HEIGHT_PX` high. */
export function buildLegendScene(topo: Topo, widthPx: number, units: UnitSystem): Scene {
  const { low, high } = getLegendLabels(topo, units);
  const y = LABEL_CENTER_Y_PX;
  return [
    ...buildLegendBarScene(topo.scale, widthPx),
    ...createLabel(low, { x: 0, y }, { ...LABEL_STYLE, textAnchor: 'start' }),
    ...createLabel('0', { x: widthPx / 2, y }, LABEL_STYLE),
    ...createLabel(high, { x: widthPx, y }, { ...LABEL_STYLE, textAnchor: 'end' }),
  ];
}
