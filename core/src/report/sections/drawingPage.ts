import { clamp } from 'es-toolkit';

import { getBounds } from '../../geometry/bounds';
import { getPlanBounds } from '../../plan/planBounds';
import { buildNorthArrowScene, getNorthArrowCenter } from '../../plan/scene/northArrowScene';
import { buildScaleBarScene } from '../../plan/scene/scaleBarScene';
import type { SurveyContent } from '../../records/content';
import type { Scene } from '../../scene/primitives';
import { fitViewport, type Size, type Viewport } from '../../scene/viewport';
import { type Block, createSceneBlock } from '../layout/blocks';
import { createWarning } from '../layout/figures';
import { getFlowHeightPx } from '../layout/pagination';
import type { ReportContext } from '../reportContext';

const DRAWING_PADDING_PX = 46;
const SCALE_BAR_STRIP_PX = 16;
const MIN_DRAWING_SHARE = 0.6;
const UNSCALED_WARNING = 'This plan was traced without a known length, so it is not to scale.';

/** A page that shows a whole floor: a plan, a heat map or a change map. */
export interface DrawingPage {
  /** Unique within the report. */
  id: string;
  content: SurveyContent;
  title: Block;
  buildScene: (viewport: Viewport) => Scene;
  /** Printed below the drawing. */
  details: Block[];
}

/** The heights that all drawing pages share, so that a house stays in place from page to page. */
export interface DrawingLayout {
  titleHeightPx: number;
  drawingHeightPx: number;
}

function listDetails({ content, details }: DrawingPage, widthPx: number): Block[] {
  const warning = content.plan.isScaled ? undefined : UNSCALED_WARNING;
  return [...createWarning(warning, widthPx), ...details];
}

export function computeDrawingLayout(pages: readonly DrawingPage[], bodySize: Size): DrawingLayout {
  const titleHeightPx = Math.max(0, ...pages.map(({ title }) => title.heightPx));
  const detailsHeightPx = Math.max(
    0,
    ...pages.map((page) => getFlowHeightPx(listDetails(page, bodySize.widthPx))),
  );
  const freeHeightPx = bodySize.heightPx - titleHeightPx;
  const minHeightPx = Math.floor(freeHeightPx * MIN_DRAWING_SHARE);
  const drawingHeightPx = clamp(freeHeightPx - detailsHeightPx, minHeightPx, freeHeightPx);
  return { titleHeightPx, drawingHeightPx };
}

/** Fits everything that the chosen surveys of one series have drawn. */
function fitSeriesViewport(seriesId: string, size: Size, context: ReportContext): Viewport {
  const corners = context.surveys
    .filter(({ survey, plan }) => survey.seriesId === seriesId && plan.outline.length > 0)
    .map(getPlanBounds)
    .flatMap(({ minX, minY, maxX, maxY }) => [
      { x: minX, y: minY },
      { x: maxX, y: maxY },
    ]);
  return fitViewport(getBounds(corners), size, DRAWING_PADDING_PX);
}

export function layOutDrawingPage(
  page: DrawingPage,
  { titleHeightPx, drawingHeightPx }: DrawingLayout,
  context: ReportContext,
): Block[] {
  const { survey, plan } = page.content;
  const { widthPx, units } = context;
  const planSize = { widthPx, heightPx: drawingHeightPx - SCALE_BAR_STRIP_PX };
  const viewport = fitSeriesViewport(survey.seriesId, planSize, context);
  const scene = [
    ...page.buildScene(viewport),
    ...buildNorthArrowScene(plan, getNorthArrowCenter(viewport)),
    ...buildScaleBarScene(plan, viewport, units, { x: 1, y: drawingHeightPx - 1 }),
  ];
  return [
    { ...page.title, heightPx: titleHeightPx },
    createSceneBlock(scene, { widthPx, heightPx: drawingHeightPx }, page.id),
    ...listDetails(page, widthPx),
  ];
}
