import { describe, expect, it, vi } from 'vitest';

import { TestEditor } from '../plan/testing/testEditor';
import { applySurveyEdit } from '../records/content';
import { createSurveyEditor } from './surveyEditor';

/** Starts with one undo step, which added a crack. */
function createDependencies(overrides) {
  const editor = new TestEditor().selectTool('crack');
  editor.tapAt(3, 3);
  return {
    history: editor.history,
    updateHistory: vi.fn(),
    getContent: () => editor.content,
    saveRecords: () => true,
    showMessage: vi.fn(),
    ...overrides,
  };
}

describe('survey editor', () => {
  it('records no step for a refused edit', () => {
    const dependencies = createDependencies({ saveRecords: () => false });
    createSurveyEditor(dependencies).saveEdit(dependencies.getContent().planItems);
    expect(dependencies.updateHistory).not.toHaveBeenCalled();
  });

  it('keeps a step whose undo was refused', () => {
    const dependencies = createDependencies({ saveRecords: () => false });
    createSurveyEditor(dependencies).undoEdit();
    expect(dependencies.updateHistory).not.toHaveBeenCalled();
  });

  it('reports a step that a teammate has changed since', () => {
    const dependencies = createDependencies();
    const content = dependencies.getContent();
    const getContent = () => applySurveyEdit(content, [{ ...content.planItems[0], widthMm: 2 }]);
    createSurveyEditor({ ...dependencies, getContent }).undoEdit();
    expect(dependencies.showMessage).toHaveBeenCalledWith(expect.stringContaining('skipped'));
  });

  it('reports nothing when there is no step to redo', () => {
    const dependencies = createDependencies();
    createSurveyEditor(dependencies).redoEdit();
    expect(dependencies.showMessage).not.toHaveBeenCalled();
  });
});
