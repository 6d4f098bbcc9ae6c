import { expect, it } from 'vitest';

import { buildDoorsScene } from './doorsScene';

const VIEWPORT = { widthPx: 400, heightPx: 400, pxPerM: 100, originXPx: 0, originYPx: 0 };

it.each([
  [0.9, true],
  [2.4, false],
])('draws a door %d m wide with a swing arc: %s', (widthM, expected) => {
  const door = {
    id: 'door',
    kind: 'door',
    points: [
      { x: 0, y: 0 },
      { x: widthM, y: 0 },
    ],
  };
  const [{ children }] = buildDoorsScene([door], VIEWPORT);
  expect(children.some(({ d }) => d.includes('A'))).toBe(expected);
});
