import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';

import { COLORS } from '../../constants/theme';
import { CanvasPanel } from '../layout/CanvasPanel';
import { SheetPlacementContext } from './sheetContexts';

interface SideSheetFrameProps {
  panelTop: number;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the side panel. The backdrop is faint, so that the plan stays readable. */
export function SideSheetFrame({ panelTop, onClose, children }: SideSheetFrameProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: panelTop }]}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => onClose()}
        style={styles.backdrop}
      />
      <CanvasPanel>
        <SheetPlacementContext value="side">{children}</SheetPlacementContext>
      </CanvasPanel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: COLORS.lightBackdrop },
});
