import { describe, expect, it } from 'vitest';

import { createSurveyRecordBase } from '../../records/syncedRecord';
import { CROSSING_WALLS_ERROR } from '../edits/validation';
import { L_SHAPE, TestEditor } from '../testing/testEditor';

const WIDER_L_SHAPE = [[0, 0], [13, 0], [13, 10], ...L_SHAPE.slice(3)];

function addWallProfile(editor: TestEditor) {
  editor.saveEdit([
    {
      recordType: 'wallProfile',
      ...createSurveyRecordBase(editor.content.survey, 'profile'),
      wallKey: 'v0_v1',
      profileType: 'level',
      stations: [{ distM: 0, valueMm: 3 }],
    },
  ]);
}

describe('a typed wall length', () => {
  it('is asked for by a tap on the dimension', () => {
    expect(new TestEditor().tapAt(6, -0.4)).toMatchObject({
      prompt: 'details',
      state: { selection: { type: 'wall', id: 'v0_v1' } },
    });
  });

  it('moves only the next wall', () => {
    const editor = new TestEditor();
    editor.setWallLength('v0_v1', 13);
    expect(editor.getOutline()).toEqual(WIDER_L_SHAPE);
  });

  it('keeps a next wall straight that has a vertex in its middle', () => {
    const editor = new TestEditor([
      [0, 0],
      [6, 0],
      [6, 2],
      [6, 4],
      [0, 4],
    ]);
    editor.setWallLength('v0_v1', 7);
    expect(editor.getOutline().map(([x]) => x)).toEqual([0, 7, 7, 7, 0]);
  });

  it('moves a door with the wall that moves', () => {
    const editor = new TestEditor();
    editor.selectTool('door').tapAt(12, 5);
    editor.setWallLength('v0_v1', 13);
    expect(editor.getItemPoints('door')).toEqual([
      [13, 4.55],
      [13, 5.45],
    ]);
  });

  it('does not write a door in a wall that only gets longer', () => {
    const editor = new TestEditor();
    editor.selectTool('door').tapAt(6.3, 0);
    expect(editor.setWallLength('v0_v1', 13.7).edit?.map(({ recordType }) => recordType)).toEqual([
      'plan',
    ]);
  });

  it('keeps a door inside a wall that gets shorter', () => {
    const editor = new TestEditor();
    editor.selectTool('door').tapAt(11, 0);
    editor.setWallLength('v0_v1', 10);
    expect(editor.getItemPoints('door')).toEqual([
      [9.1, 0],
      [10, 0],
    ]);
  });

  it('moves the room vertices on the wall that moves', () => {
    const editor = new TestEditor();
    editor.selectTool('room').dragAlong([8, 0], [12, 4]);
    editor.setWallLength('v0_v1', 13);
    expect(editor.getItemPoints('room')).toEqual([
      [8, 0],
      [13, 0],
      [13, 4],
      [8, 4],
    ]);
  });

  it('scales the whole of an unscaled trace', () => {
    const editor = new TestEditor();
    editor.saveEdit([{ ...editor.content.plan, isScaled: false }]);
    editor.setWallLength('v0_v1', 6);
    expect(editor.getOutline()).toEqual(L_SHAPE.map(([x, y]) => [x / 2, y / 2]));
  });
});

describe('a drag on the outline', () => {
  it('moves a wall only across its direction', () => {
    const editor = new TestEditor();
    editor.dragAlong([12, 3], [13, 6]);
    expect(editor.getOutline()).toEqual(WIDER_L_SHAPE);
  });

  it('aligns a vertex with the others', () => {
    const editor = new TestEditor();
    editor.dragAlong([9, 16], [7, 16.1]);
    expect(editor.getOutline()[4]).toEqual([7, 16]);
  });

  it('pulls a part of a wall out at right angles', () => {
    const editor = new TestEditor();
    editor.selectTool('outline').tapAt(8, 0.1);
    editor.dragAlong([10, 0], [10, -2]);
    expect(editor.getOutline().slice(0, 4)).toEqual([
      [0, 0],
      [8, 0],
      [8, -2],
      [12, -2],
    ]);
  });

  it('is rejected when walls would cross', () => {
    const editor = new TestEditor();
    expect(editor.dragAlong([9, 10], [-3, 10]).error).toBe(CROSSING_WALLS_ERROR);
    expect(editor.getOutline()).toEqual(L_SHAPE);
  });

  it('is one undo step', () => {
    const editor = new TestEditor();
    editor.dragAlong([12, 3], [12.5, 3], [13, 3], [14, 3]);
    expect(editor.history.undoSteps).toHaveLength(1);
  });

  it('changes nothing when it is cancelled', () => {
    const editor = new TestEditor();
    editor.dispatch({ type: 'dragStart', point: { x: 12, y: 3 } });
    editor.dispatch({ type: 'dragCancel' });
    expect(editor.dispatch({ type: 'dragEnd', point: { x: 14, y: 3 } }).edit).toBeUndefined();
  });
});

describe('adding and removing vertices', () => {
  it('removes the selected vertex', () => {
    const editor = new TestEditor();
    editor.tapAt(9, 10);
    editor.dispatch({ type: 'deleteSelection' });
    expect(editor.content.plan.outline.map(({ id }) => id)).toEqual(['v0', 'v1', 'v2', 'v4', 'v5']);
  });

  it('keeps at least 3 vertices', () => {
    const editor = new TestEditor(L_SHAPE.slice(0, 3));
    editor.tapAt(0, 0);
    expect(editor.dispatch({ type: 'deleteSelection' }).error).toBe(
      'A shape needs at least 3 corners',
    );
  });

  it('keeps the vertex that is the reference', () => {
    const editor = new TestEditor();
    editor.saveEdit([{ ...editor.content.survey, referenceNodeId: 'v3' }]);
    editor.tapAt(9, 10);
    expect(editor.dispatch({ type: 'deleteSelection' }).error).toContain('reference point');
  });

  it('does not split a wall that has a profile', () => {
    const editor = new TestEditor();
    addWallProfile(editor);
    expect(editor.selectTool('outline').tapAt(3, 0).error).toContain('Wall A has a profile');
  });

  it('does not clear an outline that has measurements', () => {
    const editor = new TestEditor();
    addWallProfile(editor);
    expect(editor.dispatch({ type: 'clearOutline' }).error).toContain('not replaced');
  });
});
