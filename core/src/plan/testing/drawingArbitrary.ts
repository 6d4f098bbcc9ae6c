import { uniqBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { interpolatePoint, rotatePoint } from '../../geometry/point';
import { listPolygonEdges } from '../../geometry/polygon';
import { getSegmentLength } from '../../geometry/segment';
import type { Point } from '../../records/fields';
import type { PlanItem } from '../../records/planItem';
import { createPlanItem, type PlanDrawing } from '../drawing';
import { TestEditor } from './testEditor';

const DOOR_WIDTH_M = 0.9;

type ItemFields = Parameters<typeof createPlanItem>[2];

function createLengthArbitrary(minM: number, maxM: number): fc.Arbitrary<number> {
  return fc.integer({ min: minM * 100, max: maxM * 100 }).map((lengthCm) => lengthCm / 100);
}

/** Rooms side by side, whose different depths give the outline steps and narrow recesses. */
const steppedHouseArbitrary = fc
  .array(
    fc.record({
      widthM: createLengthArbitrary(0.5, 5),
      frontM: createLengthArbitrary(0.5, 8),
      backM: createLengthArbitrary(0.5, 8),
    }),
    { minLength: 1, maxLength: 8 },
  )
  .map((columns) => {
    let x = 0;
    const rooms = columns.map(({ widthM, frontM, backM }) => {
      x += widthM;
      return [
        { x: x - widthM, y: -backM },
        { x, y: -backM },
        { x, y: frontM },
        { x: x - widthM, y: frontM },
      ];
    });
    const corners = [
      ...rooms.flatMap((room) => room.slice(0, 2)),
      ...[...rooms].reverse().flatMap((room) => room.slice(2)),
    ];
    return { outline: uniqBy(corners, (point) => `${point.x.toFixed(2)} ${point.y}`), rooms };
  });

/** Vertices at any distance around a centre, which gives acute and obtuse corners. */
const starHouseArbitrary = fc
  .array(createLengthArbitrary(2, 10), { minLength: 3, maxLength: 20 })
  .map((radiiM) => {
    const outline = radiiM.map((x, index) =>
      rotatePoint({ x, y: 0 }, (360 * index) / radiiM.length),
    );
    return { outline, rooms: [outline] };
  });

/** Puts an item of each of `kinds` on the consecutive walls that are long enough for a door. */
function listWallItems(outline: Point[], kinds: readonly PlanItem['kind'][]): ItemFields[] {
  return listPolygonEdges(outline).flatMap((wall, index): ItemFields[] => {
    const kind = kinds[index];
    const doorFraction = DOOR_WIDTH_M / getSegmentLength(wall);
    if (!kind || doorFraction > 0.6) return [];
    const start = interpolatePoint(wall.start, wall.end, 0.4);
    if (kind !== 'door') return [{ kind, points: [start], label: `C${index}`, text: 'Note' }];
    const end = interpolatePoint(wall.start, wall.end, 0.4 + doorFraction);
    return [{ kind, points: [start, end], doorSwing: index % 2 ? 'startLeft' : 'endRight' }];
  });
}

/** Generates a house of either winding and at any angle, with rooms and markup. */
export const drawingArbitrary: fc.Arbitrary<PlanDrawing> = fc
  .record({
    house: fc.oneof(steppedHouseArbitrary, starHouseArbitrary),
    angleDeg: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 359 })),
    isReversed: fc.boolean(),
    kinds: fc.array(fc.constantFrom('door', 'symbol', 'crack', 'note'), { maxLength: 20 }),
  })
  .map(({ house, angleDeg, isReversed, kinds }) => {
    const rotatePoints = (points: Point[]): Point[] =>
      points.map((point) => rotatePoint(point, angleDeg));
    const outline = rotatePoints(house.outline);
    if (isReversed) outline.reverse();
    const { content } = new TestEditor(outline.map(({ x, y }) => [x, y]));
    const rooms = house.rooms.map((points): ItemFields => ({
      kind: 'room',
      points: rotatePoints(points),
      label: 'Bedroom',
    }));
    const planItems = [...rooms, ...listWallItems(outline, kinds)].map((fields, index) =>
      createPlanItem(content.survey, `item${index}`, fields),
    );
    return { ...content, planItems };
  });
