import { describe, expect, it } from 'vitest';

import { TestEditor } from './testing/testEditor';

describe.each([5, 20, 50, 137, 600])('at %d px per metre', (pxPerM) => {
  const createEditor = () => Object.assign(new TestEditor().selectTool('door'), { pxPerM });

  it.each([12, -12, 3])(
    'acceptance 4: a door added %d px from a wall snaps onto it',
    (distancePx) => {
      const editor = createEditor();
      editor.tapAt(6, distancePx / pxPerM);
      expect(editor.getItemPoints('door')).toEqual([
        [5.55, 0],
        [6.45, 0],
      ]);
    },
  );

  it('adds no door 12.1 px from a wall', () => {
    const editor = createEditor();
    expect(editor.tapAt(6, 12.1 / pxPerM).error).toBe('Tap closer to a wall to add a door');
    expect(editor.content.planItems).toEqual([]);
  });
});

describe('snapping', () => {
  it('prefers a vertex to a nearer wall', () => {
    const editor = new TestEditor().selectTool('symbol');
    editor.tapAt(11.8, 0.01);
    expect(editor.getItemPoints('symbol')).toEqual([[12, 0]]);
  });

  it('snaps to the wall of a room', () => {
    const editor = new TestEditor();
    editor.selectTool('room').dragAlong([0, 0], [4, 5]);
    editor.selectTool('symbol').tapAt(4.2, 2);
    expect(editor.getItemPoints('symbol')).toEqual([[4, 2]]);
  });

  it('leaves a position just outside 12 px where it is', () => {
    const editor = new TestEditor().selectTool('symbol');
    editor.tapAt(6, 0.25);
    expect(editor.getItemPoints('symbol')).toEqual([[6, 0.25]]);
  });

  it('does not snap while it is switched off', () => {
    const editor = new TestEditor().selectTool('symbol');
    editor.dispatch({ type: 'toggleSnap' });
    editor.tapAt(6, 0.1);
    expect(editor.getItemPoints('symbol')).toEqual([[6, 0.1]]);
  });

  it('signals a snap once while a drag slides along a wall', () => {
    const editor = new TestEditor().selectTool('symbol');
    editor.tapAt(3, 3);
    editor.dispatch({ type: 'dragStart', point: { x: 3, y: 3 } });
    const signals = [
      { x: 3, y: 1 },
      { x: 3, y: 0.1 },
      { x: 4, y: 0.1 },
    ].map((point) => editor.dispatch({ type: 'dragMove', point }).hasSnapped);
    expect(signals).toEqual([false, true, false]);
  });
});
