import { describe, expect, it } from 'vitest';

import { applySurveyEdit, type SurveyContent } from '../records/content';
import {
  buildElevationGrid,
  countRemainingNodes,
  formatGridProgress,
  getExpectedElevationMm,
} from './elevationGrid';
import { createPositionNode } from './grid';
import { findNextNode } from './route';
import { listSurveyNodes } from './surveyNodes';
import { addGarage, addReading, createTestSurvey } from './testSurvey';
import { findNearestWalls, formatWallDistances } from './wallDistances';

const content = createTestSurvey();
const measuredContent = addReading(content, { x: 3, y: 1 }, -12);

function setSpacing(original: SurveyContent, gridSpacingM: number): SurveyContent {
  return applySurveyEdit(original, [{ ...original.survey, gridSpacingM }]);
}

describe('the route', () => {
  it('runs back and forth, and includes the corners', () => {
    expect(
      buildElevationGrid(content)
        .route.map(({ label }) => label)
        .join(),
    ).toBe('Corner 1,B1,C1,D1,Corner 2,E2,D2,C2,B2,A2,Corner 4,B3,C3,D3,Corner 3');
  });

  it('finishes one room before the next', () => {
    const { route } = buildElevationGrid(addGarage(content));
    expect(route.map(({ room }) => (room ? 'G' : '.')).join('')).toBe('.........GGGGGG');
  });

  it('passes over visited nodes', () => {
    const { route } = buildElevationGrid(content);
    expect(findNextNode(route, route[0], new Set(['x1000y0']))?.label).toBe('C1');
  });

  it('returns to the start of a room that was entered in the middle', () => {
    const { route } = buildElevationGrid(addGarage(content));
    expect(findNextNode(route, route[8], new Set())).toBe(route[0]);
  });

  it('ends when every other node is visited', () => {
    const { route } = buildElevationGrid(content);
    expect(
      findNextNode(route, route[0], new Set(route.slice(1).map(({ nodeId }) => nodeId))),
    ).toBeUndefined();
  });
});

describe('the nodes', () => {
  it('keep a reading that is off the grid after a change of spacing', () => {
    expect(listSurveyNodes(setSpacing(measuredContent, 2))).toContainEqual(
      expect.objectContaining({ nodeId: 'x3000y1000' }),
    );
  });

  it('name an added point after the nearest grid node', () => {
    expect(
      listSurveyNodes(content, undefined, [createPositionNode({ x: 2.4, y: 1.2 })]).map(
        ({ label }) => label,
      ),
    ).toContain('C2a');
  });

  it('of a follow-up are those that the earlier survey measured', () => {
    expect(countRemainingNodes(buildElevationGrid(content, measuredContent))).toBe(1);
  });

  it('of a follow-up include the whole grid after a change of spacing', () => {
    expect(
      listSurveyNodes(setSpacing(content, 2), measuredContent).every(
        ({ isProposed }) => isProposed,
      ),
    ).toBe(true);
  });

  it.each([
    ['B1', 'At top wall · 1.00 m from left wall'],
    ['D2', '0.50 m from left wall · 1.00 m from top wall'],
  ])('locate %s by its two nearest walls', (label, expected) => {
    const withGarage = addGarage(content);
    const distances = listSurveyNodes(withGarage)
      .filter((node) => node.label === label)
      .flatMap((node) => findNearestWalls(node, withGarage));
    expect(formatWallDistances(distances, 'metric')).toBe(expected);
  });
});

describe('formatGridProgress', () => {
  it('gives the count, minimum and maximum', () => {
    expect(formatGridProgress(buildElevationGrid(measuredContent), 'metric')).toBe(
      '2 of 15 · −12 to 0 mm',
    );
  });

  it('leaves an excluded room out of the minimum and maximum', () => {
    const withGarage = addGarage(addReading(measuredContent, { x: 2, y: 1 }, 3), {
      isExcludedFromTopo: true,
    });
    expect(formatGridProgress(buildElevationGrid(withGarage), 'metric')).toBe(
      '3 of 15 · 0 to +3 mm',
    );
  });
});

describe('getExpectedElevationMm', () => {
  const grid = buildElevationGrid(measuredContent);

  it('is the previous value', () => {
    expect(getExpectedElevationMm(grid, { x: 0, y: 0 }, createPositionNode({ x: 3, y: 1 }))).toBe(
      -12,
    );
  });

  it('is the nearest value without a previous one', () => {
    expect(getExpectedElevationMm(grid, { x: 4, y: 1 })).toBe(-12);
  });
});
