import { maxBy, minBy, once } from 'es-toolkit';

import { computeElevations, type NodeElevation } from '../elevations/computeElevations';
import { listExcludedRooms } from '../plan/drawing';
import type { Company } from '../records/company';
import type { SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import type { PlanItem } from '../records/planItem';
import { type ColorScale, createElevationScale } from './colorScale';
import { buildTopoMap, MIN_TOPO_READING_COUNT, type TopoMap } from './topoMap';

export type TopoSettings = Pick<Company, 'contourIntervalMm'>;

interface TopoInput {
  kind: 'elevation' | 'change';
  /** The survey on whose plan the values are drawn. */
  content: SurveyContent;
  /** The measured elevations or changes, without those of `excludedRooms`. */
  points: NodeElevation[];
  excludedRooms: PlanItem[];
  /** The position to which the values are relative. */
  reference: Point | undefined;
  scale: ColorScale;
}

/** The elevations of a survey, or their changes between two surveys, ready to draw at any zoom. */
export interface Topo extends TopoInput {
  high: NodeElevation | undefined;
  low: NodeElevation | undefined;
  /**
   * Undefined unless `canBuildMap`. It is built on first access, which includes a spread,
   * because a comparison has three maps and shows one.
   */
  readonly map: TopoMap | undefined;
}

export function canBuildMap({ content, points }: TopoInput): boolean {
  return content.plan.outline.length > 0 && points.length >= MIN_TOPO_READING_COUNT;
}

export function createTopo(input: TopoInput): Topo {
  const { content, points, scale } = input;
  const mapInput = {
    outline: content.plan.outline,
    elevations: points,
    gridSpacingM: content.survey.gridSpacingM,
    contourIntervalMm: scale.intervalMm,
    scale,
  };
  const getMap = once(() => (canBuildMap(input) ? buildTopoMap(mapInput) : undefined));
  return {
    ...input,
    high: maxBy(points, ({ valueMm }) => valueMm),
    low: minBy(points, ({ valueMm }) => valueMm),
    get map() {
      return getMap();
    },
  };
}

export function findReference(
  { survey }: SurveyContent,
  elevations: readonly NodeElevation[],
): NodeElevation | undefined {
  return elevations.find(({ nodeId }) => nodeId === survey.referenceNodeId);
}

export function buildSurveyTopoInput(content: SurveyContent, settings: TopoSettings): TopoInput {
  const elevations = computeElevations(content);
  const points = elevations.filter(({ isExcluded }) => !isExcluded);
  const valuesMm = points.map(({ valueMm }) => valueMm);
  return {
    kind: 'elevation',
    content,
    points,
    excludedRooms: listExcludedRooms(content),
    reference: findReference(content, elevations),
    scale: createElevationScale(valuesMm, settings.contourIntervalMm),
  };
}

export function buildSurveyTopo(content: SurveyContent, settings: TopoSettings): Topo {
  return createTopo(buildSurveyTopoInput(content, settings));
}
