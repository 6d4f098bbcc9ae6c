import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { BottomBar } from './BottomBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent, type ScrollContentProps } from './ScrollContent';

interface ScreenProps extends ScreenHeaderProps, ScrollContentProps {
  /** The main actions, shown in a bar at the bottom. */
  footer?: ReactNode;
  /** When false, the content fills the screen without padding. */
  isScrollable?: boolean;
}

export function Screen({
  footer,
  isScrollable = true,
  isFullWidth,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollContent isFullWidth={isFullWidth}>{children}</ScrollContent>
        ) : (
          children
        )}
      </View>
      {footer ? <BottomBar isFullWidth={isFullWidth}>{footer}</BottomBar> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  body: { flex: 1 },
});
