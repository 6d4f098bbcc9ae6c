import { maxBy, minBy } from 'es-toolkit';

import type { UnitSystem } from '../records/company';
import type { SurveyContent } from '../records/content';
import { formatCount, subtractDisplayedMm } from '../units/format';
import { computeElevations, type NodeElevation } from './computeElevations';

export interface ElevationRange {
  high: NodeElevation;
  low: NodeElevation;
  /** Agrees with `high` and `low` as they are displayed. */
  differenceMm: number;
}

export interface SurveySummary {
  /** Includes the reference. */
  readingCount: number;
  wallProfileCount: number;
  typeLabel: string;
  /** Leaves out excluded rooms. Undefined while only the reference is there. */
  range: ElevationRange | undefined;
}

export function findElevationRange(
  elevations: readonly NodeElevation[],
  units: UnitSystem,
): ElevationRange | undefined {
  const included = elevations.filter(({ isExcluded }) => !isExcluded);
  const high = maxBy(included, ({ valueMm }) => valueMm);
  const low = minBy(included, ({ valueMm }) => valueMm);
  if (!high || !low || !included.some(({ reading }) => reading)) return undefined;
  return { high, low, differenceMm: subtractDisplayedMm(high.valueMm, low.valueMm, units) };
}

function getTypeLabel({ readings, wallProfiles, plan }: SurveyContent): string {
  if (readings.length > 0) return wallProfiles.length > 0 ? 'Elevations and walls' : 'Elevations';
  if (wallProfiles.length > 0) return 'Walls';
  return plan.outline.length > 0 ? 'Plan only' : 'Not started';
}

export function summarizeSurvey(content: SurveyContent, units: UnitSystem): SurveySummary {
  const elevations = computeElevations(content);
  return {
    readingCount: elevations.length,
    wallProfileCount: content.wallProfiles.length,
    typeLabel: getTypeLabel(content),
    range: findElevationRange(elevations, units),
  };
}

/** Formats a survey's line in a list: `Elevations and walls · 91 readings`. */
export function formatSurveyContents({
  typeLabel,
  readingCount,
  wallProfileCount,
}: SurveySummary): string {
  // A follow-up starts with its reference, which alone is no measurement.
  if (readingCount > 1) return `${typeLabel} · ${formatCount(readingCount, 'reading')}`;
  return `${typeLabel} · ${wallProfileCount > 0 ? formatCount(wallProfileCount, 'profile') : 'no readings'}`;
}
