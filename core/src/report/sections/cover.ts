import { chunk } from 'es-toolkit';

import { formatCalendarDate } from '../../units/dates';
import {
  addTopMargin,
  attachHeading,
  type Block,
  createBox,
  joinColumns,
  stackBlocks,
} from '../layout/blocks';
import { getTextColorOn } from '../layout/brandColor';
import { createFigure, createGrid, WIDE_COLUMN_GAP_PX } from '../layout/figures';
import { getFlowHeightPx } from '../layout/pagination';
import {
  createParagraph,
  createSectionTitle,
  createShrinkingText,
  createText,
  TEXT_STYLES,
  type TextStyle,
} from '../layout/text';
import { getSurveyProvenance, type ReportContext } from '../reportContext';
import type { ReportTopos } from '../reportTopos';
import { createCoverSummary } from './coverSummary';

const BANNER_PADDING_PX = 28;
const MESSAGE_PADDING_PX = 16;
const MAX_COVER_MESSAGE_HEIGHT_PX = 76;
const MIN_SUMMARY_HEIGHT_PX = 260;
const PAGE_NUMBER_WIDTH_PX = 32;
const DETAIL_STYLE: TextStyle = { ...TEXT_STYLES.figure, fontSizePx: 15 };

interface ContentsEntry {
  title: string;
  pageNumber: number;
}

interface CoverInput {
  topos: ReportTopos;
  message: string;
  contents: readonly ContentsEntry[];
  heightPx: number;
}

function createBanner({ company, content, widthPx }: ReportContext): Block {
  const { clientName, address } = content.project;
  const color = getTextColorOn(company.brandColor);
  const textWidthPx = widthPx - 2 * BANNER_PADDING_PX;
  const text = stackBlocks([
    createText('Foundation survey', { fontSizePx: 38, fontWeight: 500, color }, textWidthPx),
    addTopMargin(
      10,
      createShrinkingText(clientName, { fontSizePx: 18, fontWeight: 500, color }, textWidthPx),
    ),
    addTopMargin(
      2,
      createShrinkingText(address, { fontSizePx: 15, fontWeight: 400, color }, textWidthPx),
    ),
  ]);
  return createBox(text, { className: 'banner', paddingXPx: BANNER_PADDING_PX, paddingYPx: 24 });
}

function createSurveyDetails(context: ReportContext): Block[] {
  const { survey } = context.latestSurvey;
  const { technician, instrument, serial, calibrationDate } = getSurveyProvenance(survey, context);
  const details = [
    { label: 'Survey date', value: formatCalendarDate(survey.date) },
    { label: 'Technician', value: technician },
    { label: 'Instrument', value: instrument, detail: serial },
    { label: 'Instrument calibrated', value: calibrationDate },
  ];
  const grid = { widthPx: context.widthPx, columnCount: details.length, rowMarginPx: 20 };
  return createGrid(details, grid, (detail, widthPx) =>
    createFigure(detail, widthPx, DETAIL_STYLE),
  );
}

/** Returns no block for a message that is too long for the cover. */
function createCoverMessage(message: string, widthPx: number): Block[] {
  const text = createText(message, TEXT_STYLES.body, widthPx - 2 * MESSAGE_PADDING_PX);
  if (text.heightPx === 0 || text.heightPx > MAX_COVER_MESSAGE_HEIGHT_PX) return [];
  const options = { className: 'message', paddingXPx: MESSAGE_PADDING_PX, paddingYPx: 2 };
  return [addTopMargin(18, createBox(text, options))];
}

function createContentsRow({ title, pageNumber }: ContentsEntry, widthPx: number): Block {
  const titleWidthPx = widthPx - PAGE_NUMBER_WIDTH_PX;
  const numberStyle: TextStyle = { ...TEXT_STYLES.secondary, alignment: 'right' };
  const row = joinColumns([
    { block: createText(title, TEXT_STYLES.body, titleWidthPx), widthPx: titleWidthPx },
    {
      block: createText(String(pageNumber), numberStyle, PAGE_NUMBER_WIDTH_PX),
      widthPx: PAGE_NUMBER_WIDTH_PX,
    },
  ]);
  return createBox(row, { className: 'overlined', paddingYPx: 6 });
}

function createContents(contents: readonly ContentsEntry[], widthPx: number): Block[] {
  const columns = chunk(contents, Math.ceil(contents.length / 2));
  return createGrid(
    columns,
    { widthPx, columnCount: 2, rowMarginPx: 18, columnGapPx: WIDE_COLUMN_GAP_PX },
    (entries, columnWidthPx) =>
      stackBlocks(entries.map((entry) => createContentsRow(entry, columnWidthPx))),
  );
}

/** The summary takes the height that the cover's text leaves. */
export function buildCover(
  { topos, message, contents, heightPx }: CoverInput,
  context: ReportContext,
): Block[] {
  const banner = createBanner(context);
  const lowerBlocks = [
    ...createSurveyDetails(context),
    ...createCoverMessage(message, context.widthPx),
    ...createContents(contents, context.widthPx),
  ];
  const freeHeightPx = heightPx - banner.heightPx - getFlowHeightPx(lowerBlocks);
  const summary = createCoverSummary(topos, Math.max(freeHeightPx, MIN_SUMMARY_HEIGHT_PX), context);
  return [banner, summary, ...lowerBlocks];
}

/** Returns the section for a message that is too long for the cover. */
export function buildLongMessage(message: string, { company, widthPx }: ReportContext): Block[] {
  if (createCoverMessage(message, widthPx).length > 0) return [];
  return attachHeading(
    createSectionTitle('A message for you', `From ${company.name}`, widthPx),
    createParagraph(message, { ...TEXT_STYLES.body, fontSizePx: 14 }, widthPx),
  );
}
