import { uniqWith } from 'es-toolkit';

import type { UnitSystem } from '../../records/company';
import type { SurveyContent } from '../../records/content';
import { formatCalendarDate } from '../../units/dates';
import { formatElevation } from '../../units/format';
import { listWallProfileHistories, type WallProfileHistory } from '../../walls/profileHistory';
import { describePositiveDirection, formatWallProfileTitle } from '../../walls/profileText';
import { listStationRows, type StationRow, summarizeStationRows } from '../../walls/stationRows';
import { buildWallChartScene } from '../../walls/wallChartScene';
import { buildWallLocationScene } from '../../walls/wallLocationScene';
import { isSameProfileLocation } from '../../walls/wallProfiles';
import type { ReportSeries } from '../choices';
import {
  addTopMargin,
  attachHeading,
  type Block,
  createBox,
  createSceneBlock,
  joinColumns,
  keepTogether,
  stackBlocks,
} from '../layout/blocks';
import { createFigure, createGrid, createWarning } from '../layout/figures';
import { createTable, type TableColumn } from '../layout/table';
import { createHeading, createPageTitle, createText, TEXT_STYLES } from '../layout/text';
import { formatSurveyLabel, type ReportContext } from '../reportContext';

const LOCATION_SIZE = { widthPx: 200, heightPx: 150 };
// A plumb chart runs up the wall.
const CHART_HEIGHTS_PX = { level: 206, plumb: 300 };
const CHART_GAP_PX = 24;

interface MeasuredWall {
  content: SurveyContent;
  history: WallProfileHistory;
}

/** Lists each profile once, from the most recent chosen survey that measured it. */
function listMeasuredWalls({ latest, earlier }: ReportSeries): MeasuredWall[] {
  const surveys = [latest, ...earlier];
  const walls = surveys.flatMap((content, index) =>
    listWallProfileHistories(content, surveys.slice(index + 1))
      .filter(({ current }) => current.stations.length > 0)
      .map((history) => ({ content, history })),
  );
  return uniqWith(
    walls,
    (first, second) =>
      first.content !== second.content &&
      isSameProfileLocation(first.history.profile, second.history.profile),
  );
}

export function listReportWalls({ sections, allSeries }: ReportContext): MeasuredWall[] {
  return sections.includes('wallProfiles') ? allSeries.flatMap(listMeasuredWalls) : [];
}

function formatOptionalElevation(valueMm: number | undefined, units: UnitSystem): string {
  return valueMm === undefined ? '' : formatElevation(valueMm, units);
}

function createOverview(
  { content, history }: MeasuredWall,
  rows: readonly StationRow[],
  { units, widthPx }: ReportContext,
): Block {
  const { largestReadingMm, largestChangeMm } = summarizeStationRows(rows);
  const figures = [
    { label: 'Largest reading', value: formatOptionalElevation(largestReadingMm, units) },
    { label: 'Largest change', value: formatOptionalElevation(largestChangeMm, units) },
  ].filter(({ value }) => value !== '');
  const { profile } = history;
  const locationScene = buildWallLocationScene(content.plan.outline, profile, LOCATION_SIZE);
  const location = createSceneBlock(locationScene, LOCATION_SIZE, `wall-${profile.id}`);
  const figureGrid = { widthPx: LOCATION_SIZE.widthPx, columnCount: 2, rowMarginPx: 12 };
  const summary = stackBlocks([
    createBox(location, { className: 'panel', paddingYPx: 0 }),
    ...createGrid(figures, figureGrid, createFigure),
  ]);

  const chartWidthPx = widthPx - LOCATION_SIZE.widthPx - CHART_GAP_PX;
  const chartSize = { widthPx: chartWidthPx, heightPx: CHART_HEIGHTS_PX[profile.profileType] };
  const chartScene = buildWallChartScene(history, chartSize, units);
  return joinColumns([
    { block: summary, widthPx: LOCATION_SIZE.widthPx },
    {
      block: createSceneBlock(chartScene, chartSize, `chart-${profile.id}`),
      widthPx: chartWidthPx,
    },
  ]);
}

function createStationTable(
  { profile, current, earlier }: WallProfileHistory,
  rows: readonly StationRow[],
  { units, widthPx }: ReportContext,
): Block[] {
  const columns: TableColumn[] = [
    { title: profile.profileType === 'level' ? 'Along the wall from 0' : 'Height', weight: 1 },
    { title: earlier[0] ? formatCalendarDate(earlier[0].date) : '', weight: 1, alignment: 'right' },
    { title: formatCalendarDate(current.date), weight: 1, alignment: 'right', isStrong: true },
    { title: 'Change', weight: 1, alignment: 'right' },
  ];
  const cells = rows.map(({ label, earlierMm, valueMm, changeMm }) => [
    label,
    ...[earlierMm, valueMm, changeMm].map((value) => formatOptionalElevation(value, units)),
  ]);
  return createTable(columns, cells, widthPx);
}

function buildWallProfile(wall: MeasuredWall, context: ReportContext): Block[] {
  const { content, history } = wall;
  const { units, widthPx } = context;
  const rows = listStationRows(history, units);
  const subtitle = `${formatSurveyLabel(content.survey)}. ${describePositiveDirection(history.profile.profileType)}`;
  const heading = stackBlocks([
    createHeading(formatWallProfileTitle(history, units), widthPx),
    createText(subtitle, TEXT_STYLES.secondary, widthPx),
    ...createWarning(history.referenceWarning, widthPx),
    addTopMargin(10, createOverview(wall, rows, context)),
  ]);
  const blocks = attachHeading(
    addTopMargin(24, heading),
    createStationTable(history, rows, context),
  );
  return keepTogether(blocks, context.maxBlockHeightPx);
}

export function buildWallProfiles(context: ReportContext): Block[] {
  const subtitle = 'Charts stretch the readings so that small differences can be seen.';
  return attachHeading(
    createPageTitle('Wall profiles', subtitle, context.widthPx),
    listReportWalls(context).flatMap((wall) => buildWallProfile(wall, context)),
  );
}
