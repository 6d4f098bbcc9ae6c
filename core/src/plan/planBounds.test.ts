import { expect, test } from 'vitest';

import { getPlanBounds } from './planBounds';

test('includes a door that swings outward in the plan bounds', () => {
  const outline = [
    { x: 0, y: 0 },
    { x: 4, y: 0 },
    { x: 4, y: 4 },
  ];
  const door = {
    kind: 'door',
    doorSwing: 'startLeft',
    points: [
      { x: 1, y: 0 },
      { x: 2, y: 0 },
    ],
  };
  expect(getPlanBounds({ plan: { outline }, planItems: [door], photoPins: [] }).minY).toBe(-1);
});
