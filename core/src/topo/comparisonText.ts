import { utc } from '@date-fns/utc';
import { differenceInMonths, formatDistanceStrict } from 'date-fns';

import { findNodePosition } from '../elevations/nodeId';
import { getDistance } from '../geometry/point';
import type { UnitSystem } from '../records/company';
import type { Point } from '../records/fields';
import { formatCalendarDate } from '../units/dates';
import { formatLength } from '../units/format';
import type { SurveyComparison } from './comparison';
import type { Topo } from './surveyTopo';
import { MIN_TOPO_READING_COUNT } from './topoMap';

// Up to this length, a period in whole years would be too coarse to judge a rate of movement.
const MAX_PERIOD_IN_MONTHS = 36;

export interface ComparisonDescription {
  /** Present when the references are more than 0.25 m apart. */
  warning?: string;
  /** What the changes are relative to, or why there is no change map. */
  note: string;
}

function formatSurveyDate({ content }: Topo): string {
  return formatCalendarDate(content.survey.date);
}

function findOwnReference({ content: { survey, plan } }: Topo): Point | undefined {
  if (survey.referenceNodeId === undefined) return undefined;
  return findNodePosition(survey.referenceNodeId, plan.outline);
}

function describeChange(change: Topo, referenceName: string): string {
  if (change.points.length === 0) return 'No point was measured in both surveys.';
  const note = `Changes are relative to ${referenceName}.`;
  return change.map ? note : `${note} A heat map needs ${MIN_TOPO_READING_COUNT} matched points.`;
}

export function describeComparison(
  { earlier, later, change, referenceMatch }: SurveyComparison,
  units: UnitSystem,
): ComparisonDescription {
  const earlierReference = findOwnReference(earlier);
  const laterReference = findOwnReference(later);
  if (!earlierReference || !laterReference) {
    const date = formatSurveyDate(earlierReference ? later : earlier);
    return { note: `The ${date} survey has no reference point, so there is nothing to compare.` };
  }
  if (change && referenceMatch === 'same') {
    return { note: describeChange(change, 'the reference point') };
  }

  const distance = formatLength(getDistance(earlierReference, laterReference), units);
  const warning = `The two surveys have different reference points, ${distance} apart.`;
  if (!change?.reference) {
    const note = `Every change would be off by an unknown amount, so none is shown. Measure the ${formatSurveyDate(earlier)} reference point to compare.`;
    return { warning, note };
  }
  const owner = getDistance(change.reference, laterReference) === 0 ? later : earlier;
  const referenceName = `the ${formatSurveyDate(owner)} reference point, which both surveys measured`;
  return { warning, note: describeChange(change, referenceName) };
}

/** Formats the time between the surveys: `Change over 10 months`. */
export function formatComparisonPeriod({ earlier, later }: SurveyComparison): string {
  const earlierDate = earlier.content.survey.date;
  const laterDate = later.content.survey.date;
  if (earlierDate === laterDate) return 'Change on the same day';
  const monthCount = differenceInMonths(laterDate, earlierDate, { in: utc });
  const unit = monthCount >= 1 && monthCount <= MAX_PERIOD_IN_MONTHS ? 'month' : undefined;
  return `Change over ${formatDistanceStrict(laterDate, earlierDate, { unit, in: utc })}`;
}
