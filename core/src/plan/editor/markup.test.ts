import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getCrackLengthM } from '../cracks';
import { flipDoorSwing, resizeDoor } from '../edits/doors';
import { getUnusedRoomName, rotateSymbol } from '../edits/items';
import { type Coordinates, listCoordinates, TestEditor } from '../testing/testEditor';

describe('a door', () => {
  it('stays inside its wall at a corner', () => {
    const editor = new TestEditor();
    editor.selectTool('door').tapAt(11.9, 0);
    expect(editor.getItemPoints('door')).toEqual([
      [11.1, 0],
      [12, 0],
    ]);
  });

  it('has each of its 4 swings in 4 flips', () => {
    const editor = new TestEditor();
    editor.selectTool('door').tapAt(6, 0.1);
    const swings = range(4).map(() => {
      editor.saveEdit([flipDoorSwing(editor.getItem('door'))]);
      return editor.getItem('door').doorSwing;
    });
    expect(new Set(swings).size).toBe(4);
  });

  it('is resized about its centre', () => {
    const editor = new TestEditor();
    editor.selectTool('door').tapAt(6, 0);
    expect(listCoordinates(resizeDoor(editor.getItem('door'), 2, editor.content).points)).toEqual([
      [5, 0],
      [7, 0],
    ]);
  });

  it('is dragged into the nearest wall', () => {
    const editor = new TestEditor();
    editor.selectTool('door').tapAt(6, 0);
    editor.dragAlong([6, 0], [11, 5]);
    expect(editor.getItemPoints('door')).toEqual([
      [12, 4.55],
      [12, 5.45],
    ]);
  });
});

describe('a room', () => {
  it('is drawn as a polygon whose vertices snap and align', () => {
    const editor = new TestEditor().selectTool('room');
    const taps: Coordinates[] = [
      [0.1, 0.1],
      [4, 0.1],
      [4.1, 3],
      [0.1, 3.1],
      [0, 0],
    ];
    for (const tap of taps) editor.tapAt(...tap);
    expect(editor.getItemPoints('room')).toEqual([
      [0, 0],
      [4, 0],
      [4, 3],
      [0, 3],
    ]);
  });

  it('lets a drag pan until it is selected', () => {
    const editor = new TestEditor();
    editor.selectTool('room').dragAlong([2, 2], [6, 6]);
    expect(
      editor.selectTool('select').dispatch({ type: 'dragStart', point: { x: 4, y: 4 } }).state.drag,
    ).toBeUndefined();
  });

  it('moves with its door', () => {
    const editor = new TestEditor();
    editor.selectTool('room').dragAlong([2, 2], [6, 6]);
    editor.selectTool('door').tapAt(4, 6);
    editor.selectTool('select').tapAt(3, 3);
    editor.dragAlong([3, 3], [4, 5]);
    expect(editor.getItemPoints('door')).toEqual([
      [5.45, 8],
      [4.55, 8],
    ]);
  });

  it('gets a number when its name is in use', () => {
    const editor = new TestEditor().selectTool('room');
    editor.dragAlong([0, 0], [4, 4]);
    editor.saveEdit([{ ...editor.getItem('room'), label: 'Bedroom' }]);
    editor.dragAlong([4, 0], [8, 4]);
    expect(getUnusedRoomName('Bedroom', editor.getItem('room'), editor.content.planItems)).toBe(
      'Bedroom 2',
    );
  });
});

describe('a crack', () => {
  it('follows the stroke from the wall that it starts at', () => {
    const editor = new TestEditor();
    editor.selectTool('crack').dragAlong([3, 0.1], [3, 1], [3, 2], [7, 5]);
    expect(editor.getItemPoints('crack')).toEqual([
      [3, 0],
      [3, 2],
      [7, 5],
    ]);
  });

  it('takes its length from the drawing', () => {
    const editor = new TestEditor();
    editor.selectTool('crack').dragAlong([3, 0], [3, 2], [7, 5]);
    expect(getCrackLengthM(editor.getItem('crack'), editor.content.plan)).toBe(7);
  });

  it('has at most 200 points after a long stroke', () => {
    const editor = new TestEditor();
    editor
      .selectTool('crack')
      .dragAlong(
        [1, 1],
        ...range(900).map((index): Coordinates => [1 + index / 100, 2 + (index % 2) / 5]),
      );
    expect(editor.getItem('crack').points.length).toBeLessThanOrEqual(200);
  });

  it('keeps its number when an earlier crack is deleted', () => {
    const editor = new TestEditor().selectTool('crack');
    editor.tapAt(2, 2);
    editor.tapAt(4, 4);
    editor.selectTool('select').tapAt(2, 2);
    editor.dispatch({ type: 'deleteSelection' });
    editor.selectTool('crack').tapAt(6, 6);
    expect(editor.listItems('crack').map(({ label }) => label)).toEqual(['C2', 'C3']);
  });

  it('does not reuse a number of another survey in the series', () => {
    const earlierEditor = new TestEditor();
    earlierEditor.selectTool('crack').tapAt(2, 2);
    const editor = Object.assign(new TestEditor(), { otherSurveys: [earlierEditor.content] });
    editor.selectTool('crack').tapAt(6, 6);
    expect(editor.getItem('crack').label).toBe('C2');
  });
});

describe('markers', () => {
  it('adds a row of equally rotated symbols with one tap each', () => {
    const editor = new TestEditor().selectTool('symbol');
    editor.tapAt(2, 0);
    editor.saveEdit([rotateSymbol(editor.getItem('symbol'))]);
    editor.tapAt(4, 0);
    editor.tapAt(6, 0);
    expect(editor.listItems('symbol').map(({ rotationDeg }) => rotationDeg)).toEqual([45, 45, 45]);
  });

  it('selects a symbol rather than the vertex under it', () => {
    const editor = new TestEditor();
    editor.selectTool('symbol').tapAt(12, 0);
    expect(editor.selectTool('select').tapAt(12, 0.1).state.selection?.id).toBe(
      editor.getItem('symbol').id,
    );
  });

  it.each([
    [' Door sticks ', ['Door sticks']],
    [' \n', []],
  ])('stores the note text %j as %j', (text, expectedTexts) => {
    const editor = new TestEditor();
    editor.selectTool('note').tapAt(3, 3);
    editor.dispatch({ type: 'addNote', text });
    expect(editor.listItems('note').map((note) => note.text)).toEqual(expectedTexts);
  });

  it('adds a photo pin 5 m outside the drawing', () => {
    expect(new TestEditor().selectTool('photoPin').tapAt(17, 3).edit).toMatchObject([
      { pinNumber: 1, x: 17, y: 3 },
    ]);
  });

  it('rejects a photo pin more than 5 m outside the drawing', () => {
    expect(new TestEditor().selectTool('photoPin').tapAt(17.1, 3).error).toContain('within 5 m');
  });

  it('does not drag a photo pin out of bounds', () => {
    const editor = new TestEditor().selectTool('photoPin');
    editor.tapAt(3, 3);
    editor.dragAlong([3, 3], [-6, 3]);
    expect(listCoordinates(editor.content.photoPins)).toEqual([[3, 3]]);
  });
});
