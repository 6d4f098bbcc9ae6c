import type { SurveyEditor } from '@levelmark/core';
import { Group } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { mdiRedo, mdiUndo } from '@mdi/js';
import type { ReactElement } from 'react';
import { IconButton } from '../common/IconButton';

export function UndoButtons({ editor }: { editor: SurveyEditor }): ReactElement {
  const { canUndo, canRedo, undoEdit, redoEdit } = editor;
  useHotkeys([
    ['mod+Z', undoEdit],
    ['mod+shift+Z', redoEdit],
    ['mod+Y', redoEdit],
  ]);

  return (
    <Group gap={0} wrap="nowrap">
      <IconButton icon={mdiUndo} label="Undo" disabled={!canUndo} onClick={undoEdit} />
      <IconButton icon={mdiRedo} label="Redo" disabled={!canRedo} onClick={redoEdit} />
    </Group>
  );
}
