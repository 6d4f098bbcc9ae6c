import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { SheetPlacementContext } from './sheetContexts';

interface BottomSheetFrameProps {
  onClose: () => void;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[props.style, styles.backdrop]}
    />
  );
}

export function BottomSheetFrame({ onClose, children }: BottomSheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // BottomSheet keeps the callback that it had when its closing animation started.
  const handleClose = useLatestCallback(onClose);

  return (
    <BottomSheet
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      // Over-drag pads the sheet's bottom, and focusing a field can scroll that padding into view.
      overDragResistanceFactor={0}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.xl}
      backdropComponent={SheetBackdrop}
      onClose={handleClose}
      style={{ marginHorizontal: Math.max(0, (width - SIZES.contentMaxWidth) / 2) }}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <SheetPlacementContext value="bottom">{children}</SheetPlacementContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  handle: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  handleIndicator: { width: 36, backgroundColor: COLORS.disabled },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
