import { compact, sortBy, sumBy } from 'es-toolkit';

import { listPolylineSegments } from '../geometry/polygon';
import { getSegmentLength } from '../geometry/segment';
import type { UnitSystem } from '../records/company';
import type { SurveyContent } from '../records/content';
import type { Plan } from '../records/plan';
import { CRACK_TYPE_LABELS, type PlanItem } from '../records/planItem';
import { formatCrackWidth } from '../units/crackWidth';
import { formatLength } from '../units/format';
import { filterItemsByKind } from './drawing';

interface EarlierCrackWidth {
  surveyId: string;
  date: number;
  widthMm: number;
}

/** Returns the number in a label such as `C12`, or 0 when the label has none. */
export function getCrackNumber(crack: PlanItem): number {
  return Number(/\d{1,9}/.exec(crack.label)?.[0] ?? 0);
}

export function listCracks(planItems: readonly PlanItem[]): PlanItem[] {
  return sortBy(filterItemsByKind(planItems, 'crack'), [getCrackNumber]);
}

/** Returns the typed length, else the drawn length, which an unscaled plan does not have. */
export function getCrackLengthM(crack: PlanItem, plan: Plan): number | undefined {
  if (crack.lengthM !== undefined) return crack.lengthM;
  if (!plan.isScaled || crack.points.length < 2) return undefined;
  return sumBy(listPolylineSegments(crack.points), getSegmentLength);
}

export function formatCrackWidthStatus(crack: PlanItem, units: UnitSystem): string {
  if (crack.widthMm !== undefined) return formatCrackWidth(crack.widthMm, units);
  return crack.originalCrackId === undefined ? 'Not measured' : 'Not re-measured';
}

/** Summarises what is known of `crack`: `Diagonal · 1/8 in wide · 6' 2" long`. */
export function describeCrack(crack: PlanItem, plan: Plan, units: UnitSystem): string {
  const lengthM = getCrackLengthM(crack, plan);
  const widthStatus = formatCrackWidthStatus(crack, units);
  return compact([
    crack.crackType && CRACK_TYPE_LABELS[crack.crackType],
    crack.widthMm === undefined ? `Width ${widthStatus.toLowerCase()}` : `${widthStatus} wide`,
    lengthM !== undefined && `${formatLength(lengthM, units)} long`,
  ]).join(' · ');
}

/** Returns the widths that `earlierSurveys` measured on the same crack, in their order. */
export function listEarlierCrackWidths(
  crack: PlanItem,
  earlierSurveys: readonly SurveyContent[],
): EarlierCrackWidth[] {
  return earlierSurveys.flatMap(({ survey, planItems }) => {
    const widthMm = planItems.find(
      (item) => (item.originalCrackId ?? item.id) === crack.originalCrackId,
    )?.widthMm;
    return widthMm === undefined ? [] : [{ surveyId: survey.id, date: survey.date, widthMm }];
  });
}
