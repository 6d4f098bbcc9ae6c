import { buildRectangle, buildRoomScan } from '@levelmark/dev/fakes/roomScan';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { addPoints, getPolygonArea, listPolygonEdges, rotatePoint } from '../geometry';
import { convertScanToPlan } from './convertScanToPlan';

const L_SHAPE = [
  [0, 0],
  [6, 0],
  [6, 3],
  [4, 3],
  [4, 5],
  [0, 5],
].map(([x, y]) => ({ x, y }));
const RECTANGLE = buildRectangle(0, 0, 6, 4);

const convertLayout = (layout) => convertScanToPlan(buildRoomScan(layout));
const matchPoint = ({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

it('returns a turned and shifted room on the axes, unmirrored', async () => {
  await fc.assert(
    fc.property(fc.double({ min: -40, max: 40, noNaN: true }), (angleDeg) => {
      const floor = L_SHAPE.map((point) =>
        addPoints(rotatePoint(point, angleDeg), { x: -7, y: 12 }),
      );
      expect(convertLayout({ floor }).outline).toEqual(L_SHAPE.map(matchPoint));
    }),
    { seed: 1 },
  );
});

it('keeps the area at any heading', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), (angleDeg) => {
      const floor = L_SHAPE.map((point) => rotatePoint(point, angleDeg));
      expect(getPolygonArea(convertLayout({ floor }).outline)).toBeCloseTo(26);
    }),
    { seed: 1 },
  );
});

it('aligns the main walls despite an angled one', () => {
  const floor = [
    [0, 0],
    [6, 0],
    [6, 3],
    [2, 5],
    [0, 5],
  ].map(([x, y]) => ({ x, y }));
  expect(convertLayout({ floor }).outline).toEqual(floor.map(matchPoint));
});

it('merges collinear vertices', () => {
  const floor = [{ x: 0.005, y: 2 }, ...RECTANGLE];
  expect(convertLayout({ floor }).outline).toHaveLength(4);
});

it('places a door on its wall', () => {
  const door = { start: { x: 1, y: 4 }, end: { x: 2, y: 4 } };
  expect(convertLayout({ floor: RECTANGLE, doors: [door] }).doors).toEqual([
    { start: matchPoint(door.start), end: matchPoint(door.end) },
  ]);
});

it('names the rooms of a merged scan', () => {
  const rooms = [
    { floor: buildRectangle(0, 0, 3, 4), sectionLabels: ['kitchen'] },
    { floor: buildRectangle(3, 0, 3, 4), sectionLabels: ['unidentified'] },
  ];
  expect(convertLayout({ floor: RECTANGLE, rooms }).rooms).toMatchObject([
    { label: 'Kitchen' },
    { label: '' },
  ]);
});

it('reports a room with one open side as complete', () => {
  const walls = listPolygonEdges(RECTANGLE).slice(1);
  expect(convertLayout({ floor: RECTANGLE, walls }).isComplete).toBe(true);
});

it('reports a floor that is only the bounding rectangle as incomplete', () => {
  const layout = { floor: buildRectangle(0, 0, 6, 5), walls: listPolygonEdges(L_SHAPE) };
  expect(convertLayout(layout).isComplete).toBe(false);
});

it('gives no outline for a scan without a floor', () => {
  expect(convertScanToPlan({ walls: [] })).toMatchObject({ outline: [], isComplete: false });
});

it('rejects JSON that is not a scan', () => {
  expect(() => convertScanToPlan({ walls: [{ transform: [1] }] })).toThrow();
});
