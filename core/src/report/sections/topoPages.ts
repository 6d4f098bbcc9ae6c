import { compact, round } from 'es-toolkit';

import { formatCorrection } from '../../elevations/corrections';
import { listForeignReadings } from '../../elevations/reference';
import { getLocationName } from '../../photos/location';
import type { SurveyComparison } from '../../topo/comparison';
import { describeComparison, formatComparisonPeriod } from '../../topo/comparisonText';
import { listTopoFigures } from '../../topo/figures';
import { buildLegendScene, LEGEND_HEIGHT_PX } from '../../topo/legend';
import type { Topo } from '../../topo/surveyTopo';
import { buildTopoScene } from '../../topo/topoScene';
import { getElevationUnit, MM_PER_UNIT } from '../../units/conversion';
import { formatCalendarDate } from '../../units/dates';
import { formatCount } from '../../units/format';
import { formatStationDistance } from '../../walls/profileText';
import { addTopMargin, type Block, createSceneBlock } from '../layout/blocks';
import { createFigure, createGrid, createWarning, type ReportFigure } from '../layout/figures';
import { createDefinitions } from '../layout/table';
import { createPageTitle } from '../layout/text';
import { formatSurveyLabel, formatSurveyTitle, type ReportContext } from '../reportContext';
import type { ReportTopos } from '../reportTopos';
import type { DrawingPage } from './drawingPage';

const READING_FONT_SIZE_PX = 10;

interface TopoPageText {
  id: string;
  title: string;
  subtitle: string;
  extraFigure: ReportFigure;
  notes: Block[];
}

export function createTopoLegend(
  topo: Topo,
  widthPx: number,
  id: string,
  { units }: ReportContext,
): Block {
  const size = { widthPx, heightPx: LEGEND_HEIGHT_PX };
  return createSceneBlock(buildLegendScene(topo, widthPx, units), size, `legend-${id}`);
}

function createTopoPage(topo: Topo, text: TopoPageText, context: ReportContext): DrawingPage {
  const { units, widthPx } = context;
  const figures = [...listTopoFigures(topo, units), text.extraFigure];
  return {
    id: text.id,
    content: topo.content,
    title: createPageTitle(text.title, text.subtitle, widthPx),
    buildScene: (viewport) =>
      buildTopoScene(topo, viewport, { units, fontSize: READING_FONT_SIZE_PX }),
    details: [
      addTopMargin(16, createTopoLegend(topo, widthPx, text.id, context)),
      ...createGrid(figures, { widthPx, columnCount: 4, rowMarginPx: 10 }, createFigure),
      ...text.notes,
    ],
  };
}

function listElevationWarnings(topo: Topo, topos: ReportTopos, { units }: ReportContext): string[] {
  const foreignCount = listForeignReadings(topo.content).length;
  const failedComparison = topos.comparisons.find(
    ({ earlier, change }) => earlier.content === topo.content && !change,
  );
  return compact([
    foreignCount > 0 &&
      `Not shown: ${formatCount(foreignCount, 'reading')} taken from a different reference point.`,
    failedComparison &&
      `${describeComparison(failedComparison, units).warning ?? ''} This survey therefore has no change map.`,
  ]);
}

function createElevationPage(topo: Topo, topos: ReportTopos, context: ReportContext): DrawingPage {
  const { units, widthPx } = context;
  const { survey, readings, corrections } = topo.content;
  const unit = getElevationUnit(units);
  const interval = `${round(topo.scale.intervalMm / MM_PER_UNIT[unit], 3)} ${unit}`;
  const referenceRoom = topo.reference ? getLocationName(topo.reference, topo.content) : '';
  const usedCorrections = corrections
    .filter(({ id }) => readings.some(({ correctionId }) => correctionId === id))
    .map((correction) => formatCorrection(correction, units));
  const definitions: [string, string][] = [
    ['Reference point', survey.referenceNote.trim() || referenceRoom || 'Marked on the map'],
    ['Corrected for', usedCorrections.join('; ') || 'No floor covering or step'],
  ];
  const spacing = formatStationDistance(survey.gridSpacingM, units);
  const text = {
    id: `topo-${survey.id}`,
    title: formatSurveyTitle('Floor elevations', topo.content, context),
    subtitle: `${formatSurveyLabel(survey)}. Red is lower than the reference point and blue is higher. Lines are ${interval} apart.`,
    extraFigure: { label: `Readings on a ${spacing} grid`, value: String(topo.points.length) },
    notes: [
      ...createDefinitions(definitions, widthPx),
      ...listElevationWarnings(topo, topos, context).flatMap((warning) =>
        createWarning(warning, widthPx),
      ),
    ],
  };
  return createTopoPage(topo, text, context);
}

function createChangePage(
  comparison: SurveyComparison,
  change: Topo,
  context: ReportContext,
): DrawingPage {
  const earlier = comparison.earlier.content.survey;
  const later = comparison.later.content.survey;
  const { warning, note } = describeComparison(comparison, context.units);
  const text = {
    id: `change-${earlier.id}`,
    title: formatComparisonPeriod(comparison),
    subtitle: `${formatSurveyLabel(later)}. Red areas dropped and blue areas rose since the earlier survey.`,
    extraFigure: { label: 'Compared with', value: formatCalendarDate(earlier.date) },
    notes: [
      ...createDefinitions([['Reference point', note]], context.widthPx),
      ...createWarning(warning, context.widthPx),
    ],
  };
  return createTopoPage(change, text, context);
}

export function listElevationPages(topos: ReportTopos, context: ReportContext): DrawingPage[] {
  return topos.elevations.map((topo) => createElevationPage(topo, topos, context));
}

export function listChangePages(
  { comparisons }: ReportTopos,
  context: ReportContext,
): DrawingPage[] {
  return comparisons.flatMap((comparison) =>
    comparison.change ? [createChangePage(comparison, comparison.change, context)] : [],
  );
}
