import { expect, test } from 'vitest';

import { addGarage, createTestSurvey } from '../../elevations/testSurvey';
import { centerViewport } from '../../scene/viewport';
import { listRoomLabels } from './roomsScene';

const { planItems } = addGarage(createTestSurvey());

/** The view is 4 m wide, and the garage starts at x = 2.5 m. */
function countLabels(centerXM: number): number {
  const viewport = centerViewport({ x: centerXM, y: 1 }, 100, { widthPx: 400, heightPx: 400 });
  return listRoomLabels(planItems, viewport).length;
}

test('labels a room that is partly in view', () => {
  expect(countLabels(1)).toBe(1);
});

test('skips a room that is out of view', () => {
  expect(countLabels(0)).toBe(0);
});
