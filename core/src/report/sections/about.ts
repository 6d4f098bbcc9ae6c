import { compact } from 'es-toolkit';

import type { SurveyContent } from '../../records/content';
import type { Plan } from '../../records/plan';
import { formatMagnitude, getElevationStepMm } from '../../units/format';
import { hasOutline } from '../choices';
import { DISCLAIMER_PARAGRAPHS } from '../disclaimer';
import {
  addTopMargin,
  attachHeading,
  type Block,
  createBox,
  keepTogether,
  stackBlocks,
} from '../layout/blocks';
import { createGrid } from '../layout/figures';
import { createTable, type TableColumn } from '../layout/table';
import {
  createHeading,
  createParagraph,
  createSectionTitle,
  createText,
  TEXT_STYLES,
} from '../layout/text';
import { formatSurveyLabel, getSurveyProvenance, type ReportContext } from '../reportContext';
import type { ReportTopos } from '../reportTopos';
import { type Explanation, listExplanations } from './explanations';

const DISCLAIMER_PADDING_PX = 18;

const PLAN_SOURCE_LABELS: Record<Plan['source'], string> = {
  scan: 'Depth scan',
  hand: 'Drawn by hand',
  trace: 'Traced from a drawing',
};

const METHOD_COLUMNS: TableColumn[] = [
  { title: 'Survey', weight: 1.6 },
  { title: 'Technician', weight: 1.2 },
  { title: 'Instrument', weight: 1.8 },
  { title: 'Calibrated', weight: 0.9 },
  { title: 'Outline', weight: 1 },
];

function createExplanation({ term, text }: Explanation, widthPx: number): Block {
  return stackBlocks([
    createText(term, { ...TEXT_STYLES.body, fontWeight: 500 }, widthPx),
    createText(text, TEXT_STYLES.secondary, widthPx),
  ]);
}

function listMethodCells(content: SurveyContent, context: ReportContext): string[] {
  const provenance = getSurveyProvenance(content.survey, context);
  return [
    formatSurveyLabel(content.survey),
    provenance.technician,
    compact([provenance.instrument, provenance.serial]).join('\n'),
    provenance.calibrationDate,
    hasOutline(content) ? PLAN_SOURCE_LABELS[content.plan.source] : '',
  ];
}

function describeElevationMethod({ sections, units }: ReportContext): string {
  if (!sections.includes('topo')) return '';
  const step = formatMagnitude(getElevationStepMm(units), units);
  return `Floor heights were read at the points shown, corrected for the listed floor coverings and steps, and rounded to ${step}. Colors between those points are estimated from the nearest readings by inverse-distance weighting. Every figure comes from a reading, never from an estimate.`;
}

function createDisclaimer(widthPx: number): Block {
  const textWidthPx = widthPx - 2 * DISCLAIMER_PADDING_PX;
  const content = stackBlocks([
    createHeading('Disclaimer', textWidthPx),
    ...DISCLAIMER_PARAGRAPHS.flatMap((text) =>
      createParagraph(text, TEXT_STYLES.body, textWidthPx),
    ),
  ]);
  const options = { className: 'panel', paddingXPx: DISCLAIMER_PADDING_PX, paddingYPx: 16 };
  return addTopMargin(22, createBox(content, options));
}

export function buildAbout(topos: ReportTopos, context: ReportContext): Block[] {
  const { surveys, widthPx } = context;
  const explanations = listExplanations(topos, context);
  const methodRows = surveys.map((content) => listMethodCells(content, context));
  const blocks = [
    ...attachHeading(
      createHeading('How to read this report', widthPx),
      createGrid(explanations, { widthPx, columnCount: 2, rowMarginPx: 10 }, createExplanation),
    ),
    ...attachHeading(createHeading('Method', widthPx), [
      ...createParagraph(describeElevationMethod(context), TEXT_STYLES.secondary, widthPx),
      ...createTable(METHOD_COLUMNS, methodRows, widthPx),
    ]),
    createDisclaimer(widthPx),
  ];
  return attachHeading(
    createSectionTitle('About this report', '', widthPx),
    keepTogether(blocks, context.maxBlockHeightPx),
  );
}
