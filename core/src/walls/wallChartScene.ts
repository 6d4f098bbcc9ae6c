import type { UnitSystem } from '../records/company';
import { buildLineChartScene, type ChartSeries } from '../scene/lineChart';
import type { Scene } from '../scene/primitives';
import type { Size } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import { formatCalendarDate } from '../units/dates';
import type { WallProfileHistory } from './profileHistory';

const EARLIER_DASH_ARRAYS = ['3 5', '9 5', '0.1 4', '7 4 0.1 4'];

/** Draws a profile over its earlier profiles. A plumb profile stands upright, like its wall. */
export function buildWallChartScene(
  { profile, current, earlier }: WallProfileHistory,
  size: Size,
  units: UnitSystem,
): Scene {
  const series: ChartSeries[] = [
    {
      points: current.stations,
      label: formatCalendarDate(current.date),
      color: PALETTE.brand,
      hasMarkers: true,
    },
    ...earlier.map(({ date, stations }, index) => ({
      points: stations,
      label: formatCalendarDate(date),
      color: PALETTE.mutedLine,
      dashArray: EARLIER_DASH_ARRAYS[index % EARLIER_DASH_ARRAYS.length],
    })),
  ];
  return buildLineChartScene({
    series: series.filter(({ points }) => points.length > 0),
    size,
    units,
    isVertical: profile.profileType === 'plumb',
  });
}
