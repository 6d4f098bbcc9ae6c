import { compact, maxBy } from 'es-toolkit';

import { getBounds } from '../../geometry/bounds';
import { countSurveyPhotos } from '../../photos/pinPhotos';
import { filterItemsByKind, findRoomAt, getPlanAreaM2 } from '../../plan/drawing';
import { buildFloorScene, buildOutlineScene } from '../../plan/scene/outlineScene';
import { buildRoomLabelsScene, buildRoomsScene } from '../../plan/scene/roomsScene';
import type { UnitSystem } from '../../records/company';
import type { SurveyContent } from '../../records/content';
import type { Survey } from '../../records/survey';
import type { Scene } from '../../scene/primitives';
import { fitViewport, type Size } from '../../scene/viewport';
import type { Topo } from '../../topo/surveyTopo';
import { buildTopoScene } from '../../topo/topoScene';
import { formatCalendarDate } from '../../units/dates';
import {
  formatArea,
  formatElevation,
  formatMagnitude,
  subtractDisplayedMm,
} from '../../units/format';
import { formatWallProfileTitle } from '../../walls/profileText';
import { hasOutline } from '../choices';
import {
  addTopMargin,
  type Block,
  createBox,
  createSceneBlock,
  joinColumns,
  stackBlocks,
} from '../layout/blocks';
import { createFigure, type ReportFigure } from '../layout/figures';
import type { ReportContext } from '../reportContext';
import type { ReportTopos } from '../reportTopos';
import { createTopoLegend } from './topoPages';
import { listReportWalls } from './wallProfiles';

const PADDING_X_PX = 28;
const PADDING_Y_PX = 18;
const FIGURES_WIDTH_PX = 196;
const COLUMN_GAP_PX = 36;
const MAP_PADDING_PX = 10;
const MAX_FIGURE_COUNT = 5;

/** Names the survey of the map, unless the cover's survey date already identifies it. */
function describeShownSurvey(
  { areaName, date }: Survey,
  { allSeries, latestSurvey }: ReportContext,
): ReportFigure | undefined {
  const detail =
    date === latestSurvey.survey.date ? undefined : `Measured on ${formatCalendarDate(date)}`;
  return allSeries.length > 1 || detail
    ? { label: 'Area shown', value: areaName, detail }
    : undefined;
}

function listElevationFigures({ content, high, low }: Topo, units: UnitSystem): ReportFigure[] {
  if (!high || !low) return [];
  const differenceMm = subtractDisplayedMm(high.valueMm, low.valueMm, units);
  const extremes = [
    { label: 'Lowest point', point: low },
    { label: 'Highest point', point: high },
  ].map(({ label, point }) => ({
    label,
    value: formatElevation(point.valueMm, units),
    detail: findRoomAt(point, content.planItems)?.label,
  }));
  return [{ label: 'Highest to lowest', value: formatMagnitude(differenceMm, units) }, ...extremes];
}

function findChangeFigure(
  topos: ReportTopos,
  content: SurveyContent,
  units: UnitSystem,
): ReportFigure | undefined {
  const comparison = topos.comparisons.find(({ later }) => later.content === content);
  const largest = maxBy(comparison?.change?.points ?? [], ({ valueMm }) => Math.abs(valueMm));
  if (!comparison || !largest) return undefined;
  return {
    label: `Largest change since ${formatCalendarDate(comparison.earlier.content.survey.date)}`,
    value: formatElevation(largest.valueMm, units),
  };
}

/** Beside a heat map only plumb profiles count, since a level profile repeats the map's figures. */
function findWallFigure(
  content: SurveyContent,
  topo: Topo | undefined,
  context: ReportContext,
): ReportFigure | undefined {
  const readings = listReportWalls(context)
    .filter((wall) => wall.content === content)
    .filter(({ history }) => !topo || history.profile.profileType === 'plumb')
    .flatMap(({ history }) =>
      history.current.stations.map(({ valueMm }) => ({ history, valueMm })),
    );
  const largest = maxBy(readings, ({ valueMm }) => Math.abs(valueMm));
  if (!largest) return undefined;
  return {
    label: 'Largest wall reading',
    value: formatElevation(largest.valueMm, context.units),
    detail: formatWallProfileTitle(largest.history, context.units),
  };
}

function listInventoryFigures(
  content: SurveyContent,
  { sections, units }: ReportContext,
): ReportFigure[] {
  const areaM2 = getPlanAreaM2(content.plan);
  const crackCount = sections.includes('plan')
    ? filterItemsByKind(content.planItems, 'crack').length
    : 0;
  const photoCount = sections.includes('photos') ? countSurveyPhotos(content) : 0;
  return compact([
    crackCount > 0 && { label: 'Cracks recorded', value: String(crackCount) },
    areaM2 !== undefined && { label: 'Floor area', value: formatArea(areaM2, units) },
    photoCount > 0 && { label: 'Photos', value: String(photoCount) },
  ]);
}

/** Removes the height that a wide house leaves empty, so that its legend stays beside it. */
function fitMapSize({ plan }: SurveyContent, maxSize: Size): Size {
  const bounds = getBounds(plan.outline);
  const { pxPerM } = fitViewport(bounds, maxSize, MAP_PADDING_PX);
  const heightPx = Math.round((bounds.maxY - bounds.minY) * pxPerM) + 2 * MAP_PADDING_PX;
  return { ...maxSize, heightPx };
}

function buildMapScene(
  content: SurveyContent,
  topo: Topo | undefined,
  size: Size,
  units: UnitSystem,
): Scene {
  const { plan, planItems } = content;
  const viewport = fitViewport(getBounds(plan.outline), size, MAP_PADDING_PX);
  const layers = { readings: false, markers: false, roomNames: true };
  if (topo) return buildTopoScene(topo, viewport, { units, layers });
  return [
    ...buildFloorScene(plan.outline, viewport),
    ...buildRoomsScene(planItems, viewport),
    ...buildOutlineScene(plan.outline, viewport),
    ...buildRoomLabelsScene(planItems, viewport),
  ];
}

/** Shows the most recent heat map, or else a plan, beside its key figures. */
export function createCoverSummary(
  topos: ReportTopos,
  heightPx: number,
  context: ReportContext,
): Block {
  const { units, widthPx } = context;
  const topo = maxBy(topos.elevations, ({ content }) => content.survey.date);
  const content = topo?.content ?? context.surveys.find(hasOutline) ?? context.latestSurvey;
  const figures = compact([
    describeShownSurvey(content.survey, context),
    ...(topo ? listElevationFigures(topo, units) : []),
    findChangeFigure(topos, content, units),
    findWallFigure(content, topo, context),
    ...listInventoryFigures(content, context),
  ])
    .slice(0, MAX_FIGURE_COUNT)
    .map((figure) => addTopMargin(16, createFigure(figure, FIGURES_WIDTH_PX)));
  const fittingFigures = figures.filter(
    (_figure, index) =>
      stackBlocks(figures.slice(0, index + 1)).heightPx <= heightPx - 2 * PADDING_Y_PX,
  );

  const mapWidthPx = widthPx - 2 * PADDING_X_PX - FIGURES_WIDTH_PX - COLUMN_GAP_PX;
  const legend = topo && createTopoLegend(topo, mapWidthPx, 'cover', context);
  const freeHeightPx =
    heightPx - 2 * PADDING_Y_PX - (legend ? legend.heightPx + MAP_PADDING_PX : 0);
  const mapSize = fitMapSize(content, { widthPx: mapWidthPx, heightPx: freeHeightPx });
  const map = createSceneBlock(buildMapScene(content, topo, mapSize, units), mapSize, 'cover');
  const columns = [
    {
      block: stackBlocks([map, legend && addTopMargin(MAP_PADDING_PX, legend)]),
      widthPx: mapWidthPx,
    },
    { block: stackBlocks(fittingFigures), widthPx: FIGURES_WIDTH_PX },
  ];
  const row = joinColumns(columns, 'center');
  const paddingYPx = (heightPx - row.heightPx) / 2;
  return createBox(row, { className: 'summary', paddingXPx: PADDING_X_PX, paddingYPx });
}
