import { describe, expect, it } from 'vitest';

import { describeSiteConditions } from './describeSiteConditions';
import { isSiteFetchDue } from './fetchSchedule';
import { findLatestSiteConditions, findSurveySiteConditions } from './selectSiteConditions';

const SITE = { lat: 32.7767, lng: -96.797 };
const VALUES = { ...SITE, rainfallBalanceMm: -40, soilUnit: 'Heiden clay', droughtCategory: 'D1' };
const MARCH = { ...VALUES, id: 'march', fetchedAt: Date.UTC(2026, 2, 12, 16) };
const JUNE = { ...VALUES, id: 'june', fetchedAt: Date.UTC(2026, 5, 1, 16) };

const buildHistory = (...siteConditions) => ({ project: SITE, siteConditions });

describe('findSurveySiteConditions', () => {
  const survey = { date: Date.UTC(2026, 2, 12) };

  it('returns the record nearest to the survey date', () => {
    expect(findSurveySiteConditions(buildHistory(MARCH, JUNE), survey)).toBe(MARCH);
  });

  it('prefers the complete record of one day', () => {
    const partial = { ...MARCH, id: 'partial', fetchedAt: MARCH.fetchedAt - 1, soilUnit: null };
    expect(findSurveySiteConditions(buildHistory(partial, MARCH), survey)).toBe(MARCH);
  });

  it('ignores the records of an earlier location', () => {
    expect(findSurveySiteConditions(buildHistory({ ...MARCH, lat: 30 }), survey)).toBeUndefined();
  });
});

it('keeps the last value of a source that has since failed', () => {
  expect(
    findLatestSiteConditions(buildHistory(MARCH, { ...JUNE, droughtCategory: null }), 'drought'),
  ).toBe(MARCH);
});

it('describes each missing value as not available', () => {
  const figures = describeSiteConditions(
    { rainfallBalanceMm: null, soilUnit: null, droughtCategory: null },
    'metric',
  );
  expect(figures.map(({ value }) => value)).toEqual(Array(3).fill('Not available'));
});

describe('isSiteFetchDue', () => {
  it('is false without coordinates', () => {
    expect(isSiteFetchDue({ project: {}, siteConditions: [] }, [])).toBe(false);
  });

  it('is true for a location without a record', () => {
    expect(isSiteFetchDue(buildHistory(), [])).toBe(true);
  });

  it('is true for a survey created after the last fetch', () => {
    expect(isSiteFetchDue(buildHistory(MARCH), [{ createdAt: JUNE.fetchedAt }])).toBe(true);
  });

  it('is false once the latest survey has a record', () => {
    expect(isSiteFetchDue(buildHistory(JUNE), [{ createdAt: MARCH.fetchedAt }])).toBe(false);
  });
});

it('shows a rainfall balance that equals the displayed rain minus evaporation', () => {
  const rainfallPeriod = {
    precipitationMm: 10.6,
    evapotranspirationMm: 5.4,
    startDate: 0,
    endDate: 0,
  };
  const conditions = { ...MARCH, soilUnit: null, rainfallBalanceMm: 5.2, rainfallPeriod };
  expect(describeSiteConditions(conditions, 'metric')[0]).toMatchObject({
    value: '+6 mm',
    detail: expect.stringContaining('Rain 11 mm · evaporation 5 mm'),
  });
});
