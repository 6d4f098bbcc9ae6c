import { assert, expect, test } from 'vitest';

import { findNearestPoint } from '../geometry/point';
import type { SurveyContent } from '../records/content';
import { buildSection } from './section';
import { listSectionFigures } from './sectionFigures';
import { buildSurveyTopo } from './surveyTopo';
import { createFloorSurvey } from './testFloors';

const SLOPED_FLOOR = createFloorSurvey({ shape: ({ x }) => -4 * x });

function cutSection(content: SurveyContent, from = { x: 0, y: 3 }, to = { x: 12, y: 3 }) {
  const topo = buildSurveyTopo(content, { contourIntervalMm: 5 });
  const [start, end] = [from, to].map((position) => findNearestPoint(topo.points, position));
  assert(start && end);
  return buildSection(topo, start, end);
}

const listValues = (content: SurveyContent) =>
  listSectionFigures(cutSection(content), 'metric').map(({ value }) => value);

test('gives the length, height difference and slope between its ends', () => {
  expect(listValues(SLOPED_FLOOR)).toEqual(['12.00 m', '−48 mm', '1:250', 'None']);
});

test('measures the largest departure from the straight line, not from level', () => {
  const content = createFloorSurvey({ shape: ({ x }) => -4 * x - (x === 4.5 ? 9 : 0) });
  expect(cutSection(content).largestDeparture).toMatchObject({ distM: 4.5, departureMm: -9 });
});

test('has no departure between adjacent nodes', () => {
  expect(
    cutSection(SLOPED_FLOOR, { x: 0, y: 3 }, { x: 1.5, y: 3 }).largestDeparture,
  ).toBeUndefined();
});

test('breaks the profile where the line leaves the house', () => {
  expect(cutSection(SLOPED_FLOOR, { x: 12, y: 7.5 }, { x: 7.5, y: 15 }).profileRuns).toHaveLength(
    2,
  );
});

test('gives no length or slope on an unscaled plan', () => {
  const content = { ...SLOPED_FLOOR, plan: { ...SLOPED_FLOOR.plan, isScaled: false } };
  expect(listValues(content)).toEqual(['Unscaled', '−48 mm', 'Unscaled', 'None']);
});
