import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { TestEditor } from '../plan/testing/testEditor';
import { applySurveyEdit } from '../records/content';

describe('undo history', () => {
  it('keeps the last 50 steps', () => {
    const editor = new TestEditor().selectTool('symbol');
    for (const x of range(53)) editor.tapAt(x, 3);
    while (editor.history.undoSteps.length > 0) editor.undoStep();
    expect(editor.listItems('symbol')).toHaveLength(3);
  });

  it('keeps a record that a teammate added', () => {
    const editor = new TestEditor().selectTool('symbol');
    editor.tapAt(3, 3);
    editor.content = applySurveyEdit(editor.content, [
      { ...editor.getItem('symbol'), id: 'remote' },
    ]);
    editor.undoStep();
    expect(editor.content.planItems).toMatchObject([{ id: 'remote' }]);
  });

  it('keeps a record that a teammate changed since', () => {
    const editor = new TestEditor().selectTool('crack');
    editor.tapAt(3, 3);
    editor.content = applySurveyEdit(editor.content, [{ ...editor.getItem('crack'), widthMm: 2 }]);
    editor.undoStep();
    expect(editor.getItem('crack').widthMm).toBe(2);
  });

  it('undoes a crack that sync renumbered since', () => {
    const editor = new TestEditor().selectTool('crack');
    editor.tapAt(3, 3);
    editor.content = applySurveyEdit(editor.content, [{ ...editor.getItem('crack'), label: 'C2' }]);
    editor.undoStep();
    expect(editor.listItems('crack')).toEqual([]);
  });

  it('drops the redo steps on a new edit', () => {
    const editor = new TestEditor().selectTool('symbol');
    editor.tapAt(3, 3);
    editor.undoStep();
    editor.tapAt(5, 5);
    expect(editor.history.redoSteps).toEqual([]);
  });
});
