import { compact } from 'es-toolkit';

import { getPlanAreaM2 } from '../../plan/drawing';
import { listNorthArrowShapes } from '../../plan/scene/northArrowScene';
import { buildDrawingScene } from '../../plan/scene/planScene';
import type { SurveyContent } from '../../records/content';
import { formatArea } from '../../units/format';
import { hasOutline } from '../choices';
import { attachHeading } from '../layout/blocks';
import { createHeading, createPageTitle } from '../layout/text';
import { formatSurveyLabel, type ReportContext } from '../reportContext';
import type { DrawingPage } from './drawingPage';
import { buildPlanLegend } from './planLegend';

function createPlanPage(content: SurveyContent, context: ReportContext): DrawingPage {
  const { units, symbols, widthPx } = context;
  const areaM2 = getPlanAreaM2(content.plan);
  const subtitle = compact([
    formatSurveyLabel(content.survey),
    areaM2 !== undefined && formatArea(areaM2, units),
  ]);
  return {
    id: `plan-${content.survey.id}`,
    content,
    title: createPageTitle('Floor plan', subtitle.join(' · '), widthPx),
    buildScene: (viewport) =>
      buildDrawingScene(
        { drawing: content, symbols, units, viewport },
        listNorthArrowShapes(content.plan, viewport),
      ),
    details: attachHeading(
      createHeading('Marked on this plan', widthPx),
      buildPlanLegend(content, context),
    ),
  };
}

/** Lists the latest plan of each series. */
export function listPlanPages(context: ReportContext): DrawingPage[] {
  if (!context.sections.includes('plan')) return [];
  return context.allSeries
    .filter(({ latest }) => hasOutline(latest))
    .map(({ latest }) => createPlanPage(latest, context));
}
