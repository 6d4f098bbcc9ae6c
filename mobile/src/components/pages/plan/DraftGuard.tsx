import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ConfirmSheet } from '../../common/ConfirmSheet';
import { useWorkspace, WorkspaceContext } from '../workspace/useWorkspace';
import type { PlanEditor } from './usePlanEditor';

/** A draft is not saved until it is closed. Until then, Undo and Redo act on it and leaving asks first. */
export function DraftGuard({
  editor: { state, dispatch },
  children,
}: {
  editor: PlanEditor;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [pendingExit, setPendingExit] = useState<{ onConfirm: () => void }>();
  const hasWalls = state.draftPoints.length > 1;
  usePreventRemove(hasWalls, ({ data }) =>
    setPendingExit({ onConfirm: () => navigation.dispatch(data.action) }),
  );

  const draftWorkspace: typeof workspace = {
    ...workspace,
    ...(state.draftPoints.length > 0 && {
      canUndo: true,
      canRedo: false,
      undoEdit: () => dispatch({ type: 'undoDraftPoint' }),
    }),
    ...(state.undoneDraftPoints.length > 0 && {
      canRedo: true,
      redoEdit: () => dispatch({ type: 'redoDraftPoint' }),
    }),
    ...(hasWalls && {
      setMode: (mode) =>
        setPendingExit(mode === 'plan' ? undefined : { onConfirm: () => workspace.setMode(mode) }),
    }),
  };

  return (
    <WorkspaceContext value={draftWorkspace}>
      {children}
      {pendingExit && (
        <ConfirmSheet
          title="Discard the unfinished shape?"
          message="Its walls are saved only once you close it."
          confirmLabel="Discard"
          cancelLabel="Keep drawing"
          isDestructive
          onConfirm={pendingExit.onConfirm}
          onClose={() => setPendingExit(undefined)}
        />
      )}
    </WorkspaceContext>
  );
}
