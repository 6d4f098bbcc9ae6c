import { getBounds } from '../geometry/bounds';
import { buildOutlineScene } from '../plan/scene/outlineScene';
import type { SurveyContent } from '../records/content';
import type { Scene } from '../scene/primitives';
import { fitViewport, type Size } from '../scene/viewport';
import { buildSurveyTopo, type TopoSettings } from './surveyTopo';
import { buildSurfaceScene } from './topoScene';

const PADDING_PX = 8;
const OUTLINE_WIDTH_PX = 1.5;
const MIN_GRID_PITCH_PX = 8;

/** Draws the heat map without lines or labels, fitted to `size`. Empty without an outline. */
export function buildSurveyThumbnailScene(
  content: SurveyContent,
  size: Size,
  settings: TopoSettings,
): Scene {
  const { outline } = content.plan;
  const viewport = fitViewport(getBounds(outline), size, PADDING_PX);
  // Detail below the size of a pixel costs time in a scrolling list, so the lattice skips grid lines.
  const { survey } = content;
  const gridLineStep = Math.ceil(MIN_GRID_PITCH_PX / (survey.gridSpacingM * viewport.pxPerM));
  const coarseSurvey = { ...survey, gridSpacingM: survey.gridSpacingM * gridLineStep };
  const topo = buildSurveyTopo({ ...content, survey: coarseSurvey }, settings);
  return [
    ...buildSurfaceScene(topo, viewport, { hasContours: false }),
    ...buildOutlineScene(outline, viewport, OUTLINE_WIDTH_PX),
  ];
}
