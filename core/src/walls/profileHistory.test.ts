import { describe, expect, it } from 'vitest';

import { createTestSurvey } from '../elevations/testSurvey';
import { applySurveyEdit, type SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import type { Station } from '../records/wallProfile';
import {
  findMatchingProfile,
  listProposedProfileHistories,
  listWallProfileHistories,
} from './profileHistory';
import { formatWallProfileTitle } from './profileText';
import { listStationRows } from './stationRows';
import { createWallProfile, type ProfileLocation } from './wallProfiles';

const LEVEL: ProfileLocation = { wallKey: 'vertex1_vertex2', profileType: 'level' };
const PLUMB: ProfileLocation = { ...LEVEL, profileType: 'plumb', distanceAlongWallM: 1 };

function addProfile(content: SurveyContent, stations: Station[], location = LEVEL): SurveyContent {
  return applySurveyEdit(content, [{ ...createWallProfile(content.survey, location), stations }]);
}

function insertVertex(content: SurveyContent, index: number, position: Point): SurveyContent {
  const outline = [...content.plan.outline];
  outline.splice(index, 0, { id: 'added', ...position });
  return applySurveyEdit(content, [{ ...content.plan, outline }]);
}

const earlier = addProfile(createTestSurvey({ date: Date.UTC(2026, 0, 1) }), [
  { distM: 1, valueMm: -3 },
]);
const later = addProfile(createTestSurvey(), [{ distM: 1, valueMm: -10 }]);

function compareWithEarlier(content: SurveyContent) {
  return listWallProfileHistories(content, [earlier]).map((history) => ({
    title: formatWallProfileTitle(history, 'metric'),
    changeMm: listStationRows(history, 'metric')[0]?.changeMm,
    warning: history.referenceWarning,
  }))[0];
}

describe('a wall profile', () => {
  it.each([
    [0.9, -7],
    [1.1, -7],
    [1.11, undefined],
  ])('compares a station at %d m with one at 1 m as %s', (distM, expected) => {
    expect(
      compareWithEarlier(addProfile(createTestSurvey(), [{ distM, valueMm: -10 }]))?.changeMm,
    ).toBe(expected);
  });

  it('is found beside one that another device added 5 cm away', () => {
    const nearby = { ...PLUMB, distanceAlongWallM: 1.05 };
    const content = addProfile(addProfile(createTestSurvey(), [], PLUMB), [], nearby);
    expect(findMatchingProfile(content, nearby)).toMatchObject(nearby);
  });

  it('still matches after a corner is added elsewhere', () => {
    expect(compareWithEarlier(insertVertex(later, 1, { x: 2, y: -1 }))).toEqual({
      title: 'Wall C · Level',
      changeMm: -7,
    });
  });

  it('still matches after its own wall is split', () => {
    expect(compareWithEarlier(insertVertex(later, 2, { x: 4, y: 1 }))).toEqual({
      title: 'Wall B–C · Level',
      changeMm: -7,
    });
  });

  it('is not compared with a profile of another type', () => {
    expect(
      compareWithEarlier(addProfile(createTestSurvey(), [{ distM: 1, valueMm: 0 }], PLUMB)),
    ).toEqual({ title: 'Wall B · Plumb at 1 m' });
  });

  it('warns in place of comparing when the reference moved', () => {
    const moved = addProfile(createTestSurvey({ reference: { x: 3, y: 1 } }), [
      { distM: 1, valueMm: -10 },
    ]);
    expect(compareWithEarlier(moved)).toMatchObject({
      changeMm: undefined,
      warning: expect.stringContaining('different reference'),
    });
  });

  it('is proposed in a follow-up', () => {
    expect(listProposedProfileHistories(createTestSurvey(), [earlier])).toMatchObject([
      { profile: { ...LEVEL, stations: [] } },
    ]);
  });

  it('is no longer proposed once it is measured', () => {
    expect(listProposedProfileHistories(later, [earlier])).toEqual([]);
  });
});
