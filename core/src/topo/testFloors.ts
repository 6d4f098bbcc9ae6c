import { createPositionNode, listGridNodes, type PlanNode } from '../elevations/grid';
import { createReading } from '../elevations/readings';
import { getDistance } from '../geometry/point';
import { createPlanItem } from '../plan/drawing';
import { applySurveyEdit, buildSurveyContent, type SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import { createEmptyPlan, type Vertex } from '../records/plan';
import type { Survey } from '../records/survey';

/** The height of a floor, in millimetres, at a plan position. */
type FloorShape = (point: Point) => number;

export function createOutline(coordinates: readonly [number, number][]): Vertex[] {
  return coordinates.map(([x, y], index) => ({ id: `vertex${index}`, x, y }));
}

// prettier-ignore
export const L_SHAPED_OUTLINE = createOutline([[0, 0], [12.8, 0], [12.8, 9.75], [9.15, 9.75], [9.15, 16.45], [0, 16.45]]);

function createBump(center: Point, radiusM: number, heightMm: number): FloorShape {
  return (point) => heightMm * Math.exp(-((getDistance(point, center) / radiusM) ** 2));
}

export const FLOOR_SHAPES = {
  settledCorner: createBump({ x: 12.8, y: 0 }, 6.5, -48),
  tilt: ({ x, y }) => 2.5 * x - 1.5 * y,
  dome: createBump({ x: 5.5, y: 7 }, 5, 35),
  droppedEdge: ({ x }) => -40 * Math.exp(-x / 3),
} satisfies Record<string, FloorShape>;

interface FloorSurveyOptions {
  shape: FloorShape;
  outline?: Vertex[];
  gridSpacingM?: number;
  reference?: Point;
  /** The measured nodes. The default is the whole grid. */
  nodes?: PlanNode[];
  date?: number;
}

/** Creates the survey that an exact instrument would take of `shape`. */
export function createFloorSurvey({
  shape,
  outline = L_SHAPED_OUTLINE,
  gridSpacingM = 1.5,
  reference = { x: 3, y: 6 },
  nodes = listGridNodes(outline, gridSpacingM),
  date = Date.UTC(2027, 0, 8),
}: FloorSurveyOptions): SurveyContent {
  const survey: Survey = {
    recordType: 'survey',
    id: `survey${date}`,
    projectId: 'project',
    updatedAt: 0,
    deleted: false,
    date,
    createdAt: date,
    seriesId: 'series',
    areaName: 'Main floor',
    referenceNodeId: createPositionNode(reference).nodeId,
    referenceNote: '',
    gridSpacingM,
    status: 'draft',
    technicianId: 'technician',
  };
  const readings = nodes
    .filter(({ nodeId }) => nodeId !== survey.referenceNodeId)
    .map((node) => createReading(survey, node, shape(node) - shape(reference)));
  return buildSurveyContent(survey, [{ ...createEmptyPlan(survey), outline }, ...readings]);
}

/** Adds an excluded room over the part of the L-shaped house below y = 13 m. */
export function addExcludedGarage(content: SurveyContent): SurveyContent {
  // prettier-ignore
  const points = createOutline([[0, 13], [9.15, 13], [9.15, 16.45], [0, 16.45]]);
  const fields = { kind: 'room', label: 'Garage', points, isExcludedFromTopo: true } as const;
  return applySurveyEdit(content, [createPlanItem(content.survey, 'garage', fields)]);
}
