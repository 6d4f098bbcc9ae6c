import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDistance } from '../../geometry/point';
import { getDistanceToBoundary, isSimplePolygon, listPolygonEdges } from '../../geometry/polygon';
import { listWalls } from '../../geometry/walls';
import { listSurveyRecords } from '../../records/content';
import { syncedRecordSchema } from '../../records/syncedRecord';
import { isDoorInWall } from '../edits/doors';
import { getMidpoint } from '../segments';
import { snapToWalls } from '../snapping';
import { type Coordinates, TestEditor } from '../testing/testEditor';

const RUN_OPTIONS = { seed: 4, numRuns: 300 };

// Whole metres often hit a wall, a vertex or an earlier item.
const coordinatesArbitrary = fc.tuple(
  fc.integer({ min: -1, max: 13 }),
  fc.integer({ min: -1, max: 17 }),
);
const lengthArbitrary = fc.integer({ min: 100, max: 2000 }).map((lengthCm) => lengthCm / 100);
const gestureArbitrary = fc.record({
  tool: fc.constantFrom('select', 'outline', 'door', 'room', 'crack', 'symbol', 'photoPin'),
  action: fc.constantFrom('tap', 'drag', 'delete', 'resize'),
  start: coordinatesArbitrary,
  end: coordinatesArbitrary,
  lengthM: lengthArbitrary,
});
type Gesture = typeof gestureArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
const gesturesArbitrary = fc.array(gestureArbitrary, { minLength: 20, maxLength: 50 });

/** Adjacent columns of increasing height, which make a polygon with only right angles. */
const steppedOutlineArbitrary = fc
  .array(fc.tuple(lengthArbitrary, lengthArbitrary), { minLength: 1, maxLength: 5 })
  .map((steps) => {
    const outline: Coordinates[] = [[0, 0]];
    let [x, y] = [0, 0];
    for (const [widthM, heightM] of steps) {
      outline.push([x, y + heightM], [x + widthM, y + heightM]);
      [x, y] = [x + widthM, y + heightM];
    }
    outline.push([x, 0]);
    return outline;
  });

function applyGesture(editor: TestEditor, { tool, action, start, end, lengthM }: Gesture) {
  if (action === 'tap') return editor.selectTool(tool).tapAt(...start);
  if (action === 'drag') return editor.selectTool(tool).dragAlong(start, end);
  editor.selectTool('select').tapAt(...start);
  return editor.dispatch(
    action === 'delete' ? { type: 'deleteSelection' } : { type: 'setWallLength', lengthM },
  );
}

function resizeAnyWall(editor: TestEditor, wallNumber: number, lengthM: number) {
  const wallIndex = wallNumber % editor.content.plan.outline.length;
  const { error } = editor.setWallLength(
    listWalls(editor.content.plan.outline)[wallIndex]?.wallKey ?? '',
    lengthM,
  );
  fc.pre(error === undefined);
  return { wallIndex, walls: listWalls(editor.content.plan.outline) };
}

describe('any sequence of gestures', () => {
  it('passes through each state again on undo all, then redo all', async () => {
    await fc.assert(
      fc.asyncProperty(gesturesArbitrary, (gestures) => {
        const editor = new TestEditor();
        const states = [editor.content];
        for (const gesture of gestures)
          if (applyGesture(editor, gesture).edit) states.push(editor.content);

        for (const expectedState of states.slice(0, -1).reverse()) {
          editor.undoStep();
          expect(editor.content).toEqual(expectedState);
        }
        for (const expectedState of states.slice(1)) {
          editor.redoStep();
          expect(editor.content).toEqual(expectedState);
        }
      }),
      RUN_OPTIONS,
    );
  });

  it('leaves a simple outline and valid records', async () => {
    await fc.assert(
      fc.asyncProperty(gesturesArbitrary, (gestures) => {
        const editor = new TestEditor();
        for (const gesture of gestures) applyGesture(editor, gesture);
        expect(isSimplePolygon(editor.content.plan.outline)).toBe(true);
        expect(
          syncedRecordSchema.array().safeParse(listSurveyRecords(editor.content)).error,
        ).toBeUndefined();
      }),
      RUN_OPTIONS,
    );
  });
});

describe('any accepted wall length', () => {
  it('is exact and keeps every right angle', async () => {
    await fc.assert(
      fc.asyncProperty(
        steppedOutlineArbitrary,
        fc.nat(),
        lengthArbitrary,
        (outline, wallNumber, lengthM) => {
          const { walls, wallIndex } = resizeAnyWall(new TestEditor(outline), wallNumber, lengthM);
          expect(walls[wallIndex]?.lengthM).toBeCloseTo(lengthM, 9);
          for (const { start, end } of walls)
            expect((end.x - start.x) * (end.y - start.y)).toBeCloseTo(0, 9);
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('keeps every door in its wall', async () => {
    await fc.assert(
      fc.asyncProperty(
        steppedOutlineArbitrary,
        fc.nat(),
        lengthArbitrary,
        (outline, wallNumber, lengthM) => {
          const editor = new TestEditor(outline).selectTool('door');
          for (const { x, y } of listWalls(editor.content.plan.outline).map(getMidpoint))
            editor.tapAt(x, y);
          const { walls } = resizeAnyWall(editor, wallNumber, lengthM);
          const wallIndexes = editor
            .listItems('door')
            .map((door) => walls.findIndex((wall) => isDoorInWall(door, wall)));
          expect(wallIndexes).toEqual([...walls.keys()]);
        },
      ),
      RUN_OPTIONS,
    );
  });
});

describe('any position', () => {
  it('snaps onto a wall exactly when one is within the radius, and moves no further', async () => {
    const pointArbitrary = fc.record({ x: lengthArbitrary, y: lengthArbitrary });
    const radiusM = 1.2345;
    await fc.assert(
      fc.asyncProperty(
        pointArbitrary,
        fc.array(pointArbitrary, { minLength: 3 }),
        (point, polygon) => {
          const snap = snapToWalls(point, listPolygonEdges(polygon), radiusM);
          expect(getDistanceToBoundary(snap.point, polygon) < 1e-9).toBe(
            getDistanceToBoundary(point, polygon) <= radiusM,
          );
          expect(getDistance(point, snap.point)).toBeLessThanOrEqual(radiusM);
        },
      ),
      RUN_OPTIONS,
    );
  });
});
