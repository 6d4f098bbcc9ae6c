import { describe, expect, it } from 'vitest';

import { attachUnderlay } from '../../underlay/attachUnderlay';
import { CROSSING_WALLS_ERROR } from '../edits/validation';
import { type Coordinates, L_SHAPE, listCoordinates, TestEditor } from '../testing/testEditor';
import type { WallDirection } from './types';

function typeWalls(editor: TestEditor, ...walls: [WallDirection, number][]) {
  return walls
    .map(([direction, lengthM]) => editor.dispatch({ type: 'addDraftWall', direction, lengthM }))
    .at(-1);
}

function tapVertices(editor: TestEditor, ...vertices: Coordinates[]) {
  return vertices.map((vertex) => editor.tapAt(...vertex)).at(-1);
}

describe('a tapped outline', () => {
  it('squares inexact taps and closes on the first vertex', () => {
    const editor = new TestEditor([]);
    tapVertices(editor, [1, 1], [9, 1.15], [8.9, 7], [1.2, 7.1], [1.1, 0.9]);
    expect(editor.getOutline()).toEqual([
      [0, 0],
      [8, 0],
      [8, 6],
      [0, 6],
    ]);
  });

  it('keeps its position around existing markup', () => {
    const editor = new TestEditor([]);
    editor.selectTool('symbol').tapAt(6, 2);
    tapVertices(editor.selectTool('outline'), [1, 1], [9, 1], [9, 7], [1, 1]);
    expect(editor.getOutline()[0]).toEqual([1, 1]);
  });

  it('turns at a right angle from a slanted wall', () => {
    const editor = new TestEditor([]);
    tapVertices(editor, [0, 0], [4, 4], [1.1, 7.1]);
    expect(listCoordinates(editor.state.draftPoints).at(-1)).toEqual([1, 7]);
  });

  it('rejects a wall that crosses an earlier one', () => {
    const editor = new TestEditor([]);
    expect(tapVertices(editor, [0, 0], [8, 0], [8, 6], [4, -3])?.error).toBe(CROSSING_WALLS_ERROR);
    expect(editor.state.draftPoints).toHaveLength(3);
  });

  it('rejects a closing wall that crosses another', () => {
    const editor = new TestEditor([]);
    tapVertices(editor, [0, 0], [8, 0], [0, 6], [8, 6]);
    expect(editor.dispatch({ type: 'closeDraft' }).error).toBe(CROSSING_WALLS_ERROR);
  });

  it('adds a vertex where a drag from the last vertex ends', () => {
    const editor = new TestEditor([]);
    editor.tapAt(1, 1);
    editor.dragAlong([1, 1], [6, 1.1]);
    expect(listCoordinates(editor.state.draftPoints)).toEqual([
      [1, 1],
      [6, 1],
    ]);
  });

  it('is unscaled over an uncalibrated underlay', () => {
    const editor = new TestEditor([]);
    editor.saveEdit([
      attachUnderlay(editor.content.plan, { mediaId: 'sketch', widthPx: 800, heightPx: 600 }),
    ]);
    tapVertices(editor, [0, 0], [8, 0], [8, 6], [0, 0]);
    expect(editor.content.plan).toMatchObject({ source: 'trace', isScaled: false });
  });
});

describe('a typed outline', () => {
  it('closes with the one missing wall', () => {
    const editor = new TestEditor([]);
    typeWalls(editor, ['right', 12], ['down', 10], ['left', 3], ['down', 6], ['left', 9]);
    editor.dispatch({ type: 'closeDraft' });
    expect(editor.getOutline()).toEqual(L_SHAPE);
  });

  it('closes two walls into a rectangle', () => {
    const editor = new TestEditor([]);
    typeWalls(editor, ['right', 12], ['down', 10]);
    editor.dispatch({ type: 'closeDraft' });
    expect(editor.getOutline()).toEqual([
      [0, 0],
      [12, 0],
      [12, 10],
      [0, 10],
    ]);
  });

  it('closes when a wall ends at the first vertex', () => {
    const editor = new TestEditor([]);
    typeWalls(editor, ['right', 4], ['down', 3], ['left', 4], ['up', 3]);
    expect(editor.getOutline()).toHaveLength(4);
  });

  it('continues from a tapped vertex', () => {
    const editor = new TestEditor([]);
    editor.tapAt(2, 3);
    typeWalls(editor, ['right', 4.25]);
    expect(listCoordinates(editor.state.draftPoints)).toEqual([
      [2, 3],
      [6.25, 3],
    ]);
  });

  it('rejects a wall that doubles back', () => {
    expect(typeWalls(new TestEditor([]), ['right', 4], ['left', 2])?.error).toBe(
      CROSSING_WALLS_ERROR,
    );
  });

  it('rejects a plan more than 200 m across', () => {
    expect(typeWalls(new TestEditor([]), ['right', 201])?.error).toContain('at most 200 m');
  });

  it('restores an undone wall on redo', () => {
    const editor = new TestEditor([]);
    typeWalls(editor, ['right', 4], ['down', 3]);
    expect(editor.dispatch({ type: 'undoDraftPoint' }).state.draftPoints).toHaveLength(2);
    expect(editor.dispatch({ type: 'redoDraftPoint' }).state.draftPoints.at(-1)).toEqual({
      x: 4,
      y: 3,
    });
  });
});
