import {
  describeSiteConditions,
  SITE_DATA_CREDITS,
  type SiteFigure,
} from '../../site/describeSiteConditions';
import { findSurveySiteConditions, getFetchDate } from '../../site/selectSiteConditions';
import { formatCalendarDate } from '../../units/dates';
import {
  addTopMargin,
  attachHeading,
  type Block,
  createBox,
  joinColumns,
  keepTogether,
} from '../layout/blocks';
import { createFigure } from '../layout/figures';
import { createParagraph, createSectionTitle, createText, TEXT_STYLES } from '../layout/text';
import type { ReportContext } from '../reportContext';

const PADDING_PX = 18;
const EXPLANATION_WIDTH_PX = 270;

function createSitePanel(figure: SiteFigure, widthPx: number): Block {
  const figureWidthPx = widthPx - 3 * PADDING_PX - EXPLANATION_WIDTH_PX;
  const { title: label, value, detail } = figure;
  const explanation = `${figure.explanation}\nSource: ${figure.sourceName}`;
  const columns = [
    { block: createFigure({ label, value, detail }, figureWidthPx), widthPx: figureWidthPx },
    {
      block: createText(explanation, TEXT_STYLES.label, EXPLANATION_WIDTH_PX),
      widthPx: EXPLANATION_WIDTH_PX,
    },
  ];
  const options = { className: 'panel', paddingXPx: PADDING_PX, paddingYPx: 12 };
  return addTopMargin(10, createBox(joinColumns(columns, 'center'), options));
}

export function buildSiteConditions(context: ReportContext): Block[] {
  const { content, latestSurvey, sections, units, widthPx } = context;
  const conditions = findSurveySiteConditions(content, latestSurvey.survey);
  if (!conditions || !sections.includes('siteConditions')) return [];
  const subtitle = `As of ${formatCalendarDate(getFetchDate(conditions))}. Public data for the area, not measured at this property.`;
  const blocks = [
    ...describeSiteConditions(conditions, units).map((figure) => createSitePanel(figure, widthPx)),
    ...createParagraph(SITE_DATA_CREDITS.join(' '), TEXT_STYLES.finePrint, widthPx),
  ];
  return attachHeading(
    createSectionTitle('Site conditions', subtitle, widthPx),
    keepTogether(blocks, context.maxBlockHeightPx),
  );
}
