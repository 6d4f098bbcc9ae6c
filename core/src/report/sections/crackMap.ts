import { getBounds } from '../../geometry/bounds';
import { listCracks } from '../../plan/cracks';
import { fitViewport } from '../../scene/viewport';
import type { Topo } from '../../topo/surveyTopo';
import { buildTopoScene } from '../../topo/topoScene';
import { type Block, createSceneBlock, keepTogether } from '../layout/blocks';
import { getFlowHeightPx } from '../layout/pagination';
import { createHeading } from '../layout/text';
import type { ReportContext } from '../reportContext';
import { createTopoLegend } from './topoPages';

const MIN_MAP_HEIGHT_PX = 280;
const MAP_PADDING_PX = 22;
const LAYERS = { readings: false, markers: false, roomNames: true, cracks: true };

/** Draws the cracks over the heat map, when `heightPx` is enough for a readable map. */
export function buildCrackMap(topo: Topo, heightPx: number, context: ReportContext): Block[] {
  const { units, widthPx } = context;
  const { survey, plan, planItems } = topo.content;
  const id = `cracks-${survey.id}`;
  const heading = createHeading('Cracks on the elevation map', widthPx);
  const legend = createTopoLegend(topo, widthPx, id, context);
  const size = { widthPx, heightPx: heightPx - getFlowHeightPx([heading, legend]) };
  const crackPoints = listCracks(planItems).flatMap(({ points }) => points);
  if (crackPoints.length === 0 || size.heightPx < MIN_MAP_HEIGHT_PX) return [];

  const viewport = fitViewport(getBounds([...plan.outline, ...crackPoints]), size, MAP_PADDING_PX);
  const map = createSceneBlock(buildTopoScene(topo, viewport, { units, layers: LAYERS }), size, id);
  return keepTogether([heading, map, legend], heightPx);
}
