import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, SIZES, SPACING } from '../../constants/theme';

function unwrapFragment(node: ReactNode): ReactNode {
  const isFragment = isValidElement<{ children: ReactNode }>(node) && node.type === Fragment;
  return isFragment ? node.props.children : node;
}

interface BottomBarProps {
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Holds a screen's main actions above the home indicator, side by side at equal widths. */
export function BottomBar({ isFullWidth = false, children }: BottomBarProps): ReactElement {
  const maxWidth = isFullWidth ? undefined : SIZES.contentMaxWidth;
  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <View style={[styles.actions, { maxWidth }]}>
        {Children.map(unwrapFragment(children), (child) =>
          child ? <View style={styles.action}>{child}</View> : null,
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  actions: {
    width: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  action: { flex: 1, maxWidth: SIZES.contentMaxWidth },
});
