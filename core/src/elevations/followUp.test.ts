import { SAMPLE_COMPANY_DATA } from '@levelmark/dev/seed/sampleCompany';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { assert, describe, expect, it } from 'vitest';

import { formatCrackWidthStatus, listCracks, listEarlierCrackWidths } from '../plan/cracks';
import { buildSurveyContent, type SurveyContent } from '../records/content';
import { compareSurveysByDate } from '../records/survey';
import { createFollowUpSurvey, listLatestSurveysBySeries } from './followUp';

const { earlier, later } = buildSampleHouse();

function buildFollowUp({
  corrections = later.corrections,
  now = new Date(2028, 0, 1),
} = {}): SurveyContent {
  const {
    company,
    members: [member],
  } = SAMPLE_COMPANY_DATA;
  assert(member);
  let idCount = 0;
  const { survey, records } = createFollowUpSurvey(later, corrections, {
    company,
    member,
    now,
    createId: () => `id${++idCount}`,
  });
  return buildSurveyContent(survey, records);
}

describe('a follow-up', () => {
  it('keeps the outline with its vertex ids', () => {
    expect(buildFollowUp().plan.outline).toEqual(later.plan.outline);
  });

  it('copies the markup', () => {
    expect(buildFollowUp().planItems).toHaveLength(later.planItems.length);
  });

  it('keeps the series and the reference with its note', () => {
    const { seriesId, referenceNodeId, referenceNote } = later.survey;
    expect(buildFollowUp().survey).toMatchObject({ seriesId, referenceNodeId, referenceNote });
  });

  it('copies no reading, wall profile or photo', () => {
    expect(buildFollowUp()).toMatchObject({ readings: [], wallProfiles: [], photoPins: [] });
  });

  it('marks each crack as not re-measured', () => {
    expect(
      listCracks(buildFollowUp().planItems).map((crack) =>
        formatCrackWidthStatus(crack, 'imperial'),
      ),
    ).toEqual(['Not re-measured', 'Not re-measured']);
  });

  it('links each crack to its widths in both earlier surveys', () => {
    expect(
      listCracks(buildFollowUp().planItems).map(
        (crack) => listEarlierCrackWidths(crack, [earlier, later]).length,
      ),
    ).toEqual([2, 2]);
  });

  it('copies the corrections that still hold', () => {
    expect(buildFollowUp().corrections).toMatchObject([{ name: 'Carpet' }]);
  });

  it('drops the corrections that no longer hold', () => {
    expect(buildFollowUp({ corrections: [] }).corrections).toEqual([]);
  });

  it('sorts after its source on a device whose clock is behind', () => {
    expect(
      compareSurveysByDate(buildFollowUp({ now: new Date(2020, 0, 1) }).survey, later.survey),
    ).toBeGreaterThan(0);
  });

  it('is offered for the latest survey of a series', () => {
    expect(listLatestSurveysBySeries([earlier, later])).toEqual([later]);
  });
});
