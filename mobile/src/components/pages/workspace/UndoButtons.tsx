import type { ReactElement } from 'react';

import { IconButton } from '../../common/IconButton';
import type { SurveyEditor } from './useSurveyEditor';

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
