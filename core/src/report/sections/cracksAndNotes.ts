import { compact } from 'es-toolkit';

import { getBounds, getBoundsCenter } from '../../geometry/bounds';
import {
  formatCrackWidthStatus,
  getCrackLengthM,
  listCracks,
  listEarlierCrackWidths,
} from '../../plan/cracks';
import { filterItemsByKind } from '../../plan/drawing';
import type { UnitSystem } from '../../records/company';
import type { SurveyContent } from '../../records/content';
import { CRACK_TYPE_LABELS, type PlanItem } from '../../records/planItem';
import { formatCrackWidth } from '../../units/crackWidth';
import { formatCalendarDate } from '../../units/dates';
import { formatLength } from '../../units/format';
import type { ReportSeries } from '../choices';
import { attachHeading, type Block } from '../layout/blocks';
import { createTable, type TableColumn } from '../layout/table';
import { createHeading, createSectionTitle } from '../layout/text';
import { describeLocation, formatSurveyLabel, type ReportContext } from '../reportContext';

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

function describeItemLocation(item: PlanItem, content: SurveyContent): string {
  return describeLocation(getBoundsCenter(getBounds(item.points)), content);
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
    crack.text ?? '',
  ];
}

function buildSeriesTables(series: ReportSeries, { units, widthPx }: ReportContext): Block[] {
  const { latest } = series;
  const crackRows = listCracks(latest.planItems).map((crack) =>
    listCrackCells(crack, series, units),
  );
  const noteRows = compact(
    filterItemsByKind(latest.planItems, 'note').map(
      (note) => note.text?.trim() && [describeItemLocation(note, latest), note.text],
    ),
  );
  const title = createSectionTitle('Cracks and notes', formatSurveyLabel(latest.survey), widthPx);
  return attachHeading(title, [
    ...attachHeading(
      createHeading('Cracks', widthPx),
      createTable(CRACK_COLUMNS, crackRows, widthPx),
    ),
    ...attachHeading(createHeading('Notes', widthPx), createTable(NOTE_COLUMNS, noteRows, widthPx)),
  ]);
}

export function buildCracksAndNotes(context: ReportContext): Block[] {
  if (!context.sections.includes('plan')) return [];
  return context.allSeries.flatMap((series) => buildSeriesTables(series, context));
}
