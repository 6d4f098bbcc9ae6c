import { compact } from 'es-toolkit';

import { getLocationName } from '../../photos/location';
import {
  formatCrackWidthStatus,
  getCrackLengthM,
  listCracks,
  listEarlierCrackWidths,
} from '../../plan/cracks';
import { filterItemsByKind, getItemCenter } from '../../plan/drawing';
import type { UnitSystem } from '../../records/company';
import type { SurveyContent } from '../../records/content';
import { CRACK_TYPE_LABELS, type PlanItem } from '../../records/planItem';
import { formatCrackWidth } from '../../units/crackWidth';
import { formatCalendarDate } from '../../units/dates';
import { formatLength } from '../../units/format';
import type { ReportSeries } from '../choices';
import { attachHeading, type Block } from '../layout/blocks';
import { getFlowHeightPx } from '../layout/pagination';
import { createTable, type TableColumn } from '../layout/table';
import { createHeading, createPageTitle, createSectionTitle } from '../layout/text';
import { formatSurveyLabel, type ReportContext } from '../reportContext';
import type { ReportTopos } from '../reportTopos';
import { buildCrackMap } from './crackMap';

/** A longer note moves from the narrow column of the crack table to the table of notes. */
const MAX_CRACK_NOTE_LENGTH = 200;

const CRACK_COLUMNS: TableColumn[] = [
  { title: 'Crack', weight: 42, isStrong: true },
  { title: 'Location', weight: 108 },
  { title: 'Type', weight: 66 },
  { title: 'Length', weight: 66 },
  { title: 'Width', weight: 80 },
  { title: 'Earlier width', weight: 88 },
  { title: 'Note', weight: 170 },
];

const NOTE_COLUMNS: TableColumn[] = [
  { title: 'Location', weight: 1 },
  { title: 'Note', weight: 3.2 },
];

function hasLongNote({ text = '' }: PlanItem): boolean {
  return text.length > MAX_CRACK_NOTE_LENGTH;
}

function describeItemLocation(item: PlanItem, content: SurveyContent): string {
  return getLocationName(getItemCenter(item), content);
}

function listCrackCells(crack: PlanItem, series: ReportSeries, units: UnitSystem): string[] {
  const lengthM = getCrackLengthM(crack, series.latest.plan);
  const earlierWidths = listEarlierCrackWidths(crack, series.earlier).map(
    ({ date, widthMm }) => `${formatCrackWidth(widthMm, units)} on\n${formatCalendarDate(date)}`,
  );
  return [
    crack.label,
    describeItemLocation(crack, series.latest),
    crack.crackType ? CRACK_TYPE_LABELS[crack.crackType] : '',
    lengthM === undefined ? '' : formatLength(lengthM, units),
    formatCrackWidthStatus(crack, units),
    earlierWidths.join('\n'),
    hasLongNote(crack) ? 'See Notes' : (crack.text ?? ''),
  ];
}

function listNoteRows(content: SurveyContent): string[][] {
  const crackRows = listCracks(content.planItems)
    .filter(hasLongNote)
    .map(({ label, text = '' }) => [`Crack ${label}`, text]);
  const noteRows = filterItemsByKind(content.planItems, 'note').map(
    (note) => note.text?.trim() && [describeItemLocation(note, content), note.text],
  );
  return [...crackRows, ...compact(noteRows)];
}

function buildSeriesSection(
  series: ReportSeries,
  topos: ReportTopos,
  context: ReportContext,
): Block[] {
  const { units, widthPx, maxBlockHeightPx } = context;
  const { latest } = series;
  const crackRows = listCracks(latest.planItems).map((crack) =>
    listCrackCells(crack, series, units),
  );
  const tables = [
    ...attachHeading(
      createHeading('Cracks', widthPx),
      createTable(CRACK_COLUMNS, crackRows, widthPx),
    ),
    ...attachHeading(
      createHeading('Notes', widthPx),
      createTable(NOTE_COLUMNS, listNoteRows(latest), widthPx),
    ),
  ];
  const topo = topos.elevations.find(({ content }) => content === latest);
  const map = topo ? buildCrackMap(topo, maxBlockHeightPx - getFlowHeightPx(tables), context) : [];
  const createTitle = map.length > 0 ? createPageTitle : createSectionTitle;
  return attachHeading(createTitle('Cracks and notes', formatSurveyLabel(latest.survey), widthPx), [
    ...tables,
    ...map,
  ]);
}

export function buildCracksAndNotes(topos: ReportTopos, context: ReportContext): Block[] {
  if (!context.sections.includes('plan')) return [];
  return context.allSeries.flatMap((series) => buildSeriesSection(series, topos, context));
}
