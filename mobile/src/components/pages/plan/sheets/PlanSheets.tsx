import { findSelectedElement } from '@levelmark/core';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../../common/ConfirmSheet';
import { useWorkspace } from '../../workspace/useWorkspace';
import type { PlanEditor } from '../usePlanEditor';
import { DetailsSheet } from './DetailsSheet';
import { NorthSheet } from './NorthSheet';
import { NoteSheet } from './NoteSheet';
import { SymbolSheet } from './SymbolSheet';

export function PlanSheets({ editor }: { editor: PlanEditor }): ReactElement | null {
  const { state, dispatch, sheetName, setSheetName } = editor;
  const { content } = useWorkspace();
  const closeSheet = (): void => setSheetName(undefined);

  switch (sheetName) {
    case 'details': {
      const element = findSelectedElement(content, state.selection);
      return element ? (
        <DetailsSheet element={element} dispatch={dispatch} onClose={closeSheet} />
      ) : null;
    }
    case 'noteText':
      return (
        <NoteSheet
          initialText=""
          onSubmit={(text) => dispatch({ type: 'addNote', text })}
          onClose={closeSheet}
        />
      );
    case 'symbols':
      return (
        <SymbolSheet
          symbolId={state.symbolId}
          onSubmit={(symbolId) => dispatch({ type: 'selectTool', tool: 'symbol', symbolId })}
          onClose={closeSheet}
        />
      );
    case 'north':
      return <NorthSheet onClose={closeSheet} />;
    case 'redraw':
      return (
        <ConfirmSheet
          title="Redraw the outline?"
          message="The outside walls are removed. Rooms, doors and other markup stay where they are."
          confirmLabel="Remove outline"
          isDestructive
          onConfirm={() => dispatch({ type: 'clearOutline' })}
          onClose={closeSheet}
        />
      );
    case undefined:
      return null;
  }
}
