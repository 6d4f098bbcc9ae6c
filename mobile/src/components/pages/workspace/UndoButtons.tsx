import type { SurveyEditor } from '@levelmark/core';
import type { ReactElement } from 'react';

import { IconButton } from '../../common/IconButton';

export function UndoButtons({
  canUndo,
  canRedo,
  undoEdit,
  redoEdit,
}: Omit<SurveyEditor, 'saveEdit'>): ReactElement {
  return (
    <>
      <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton icon="redo" label="Redo" isDisabled={!canRedo} onPress={redoEdit} />
    </>
  );
}
