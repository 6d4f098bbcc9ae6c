import { isEqual, uniqWith } from 'es-toolkit';

import { computeElevations, type NodeElevation } from '../elevations/computeElevations';
import { getPositionNodeId } from '../elevations/nodeId';
import { listExcludedRooms } from '../plan/drawing';
import type { SurveyContent } from '../records/content';
import { createChangeScale, createElevationScale } from './colorScale';
import { findCommonReference } from './commonReference';
import { createTopo, findReference, type Topo, type TopoSettings } from './surveyTopo';

/**
 * - `same`: the references are the same point.
 * - `commonPoint`: they differ, and both surveys are relative to the one that both measured.
 * - `none`: they differ, and neither survey measured the other's.
 * - `missing`: a survey has no reference yet.
 */
export type ReferenceMatch = 'same' | 'commonPoint' | 'none' | 'missing';

export interface SurveyComparison {
  /** `earlier` and `later` share one scale. */
  earlier: Topo;
  later: Topo;
  /** Later minus earlier. Undefined when every difference would be off by an unknown amount. */
  change: Topo | undefined;
  referenceMatch: ReferenceMatch;
}

interface ComparedSurvey {
  content: SurveyContent;
  elevations: NodeElevation[];
  reference: NodeElevation | undefined;
}

interface AlignedSurveys {
  earlier: ComparedSurvey;
  later: ComparedSurvey;
  referenceMatch: ReferenceMatch;
}

function readSurvey(content: SurveyContent): ComparedSurvey {
  const elevations = computeElevations(content);
  return { content, elevations, reference: findReference(content, elevations) };
}

function alignReferences(earlier: ComparedSurvey, later: ComparedSurvey): AlignedSurveys {
  if (!earlier.reference || !later.reference) return { earlier, later, referenceMatch: 'missing' };
  const common = findCommonReference(
    { elevations: earlier.elevations, reference: earlier.reference },
    { elevations: later.elevations, reference: later.reference },
  );
  if (!common) return { earlier, later, referenceMatch: 'none' };
  return {
    earlier: { ...earlier, reference: common.earlier },
    later: { ...later, reference: common.later },
    referenceMatch: common.isSameReference ? 'same' : 'commonPoint',
  };
}

function listRelativePoints({ elevations, reference }: ComparedSurvey): NodeElevation[] {
  return elevations
    .filter(({ isExcluded }) => !isExcluded)
    .map((point) => ({ ...point, valueMm: point.valueMm - (reference?.valueMm ?? 0) }));
}

function listChanges(earlier: Topo, later: Topo): NodeElevation[] {
  const earlierByNodeId = new Map(earlier.points.map((point) => [point.nodeId, point]));
  // A node changes its id, but not its position, when a corner is added on it or removed from it.
  const earlierByPosition = new Map(
    earlier.points.map((point) => [getPositionNodeId(point), point]),
  );
  return later.points.flatMap((point) => {
    const match =
      earlierByNodeId.get(point.nodeId) ?? earlierByPosition.get(getPositionNodeId(point));
    return match ? [{ ...point, valueMm: point.valueMm - match.valueMm }] : [];
  });
}

function buildChangeTopo(earlier: Topo, later: Topo, settings: TopoSettings): Topo {
  const points = listChanges(earlier, later);
  const changesMm = points.map(({ valueMm }) => valueMm);
  return createTopo({
    kind: 'change',
    content: later.content,
    points,
    excludedRooms: uniqWith([...later.excludedRooms, ...earlier.excludedRooms], (first, second) =>
      isEqual(first.points, second.points),
    ),
    reference: later.reference,
    scale: createChangeScale(changesMm, settings.contourIntervalMm),
  });
}

export function compareSurveys(
  earlierContent: SurveyContent,
  laterContent: SurveyContent,
  settings: TopoSettings,
): SurveyComparison {
  const surveys = alignReferences(readSurvey(earlierContent), readSurvey(laterContent));
  const { referenceMatch } = surveys;
  const valuesMm = [surveys.earlier, surveys.later]
    .flatMap(listRelativePoints)
    .map(({ valueMm }) => valueMm);
  const scale = createElevationScale(valuesMm, settings.contourIntervalMm);
  const buildTopo = (survey: ComparedSurvey): Topo =>
    createTopo({
      kind: 'elevation',
      content: survey.content,
      points: listRelativePoints(survey),
      excludedRooms: listExcludedRooms(survey.content),
      reference: survey.reference,
      scale,
    });
  const earlier = buildTopo(surveys.earlier);
  const later = buildTopo(surveys.later);
  const isComparable = referenceMatch === 'same' || referenceMatch === 'commonPoint';
  const change = isComparable ? buildChangeTopo(earlier, later, settings) : undefined;
  return { earlier, later, change, referenceMatch };
}
