import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';

interface ColumnsProps {
  /** When false, the children are stacked. A change keeps their state. */
  isSideBySide: boolean;
  children: ReactNode;
}

/** Gives each child a column of equal width. */
export function Columns({ isSideBySide, children }: ColumnsProps): ReactElement {
  return (
    <View style={[styles.stack, isSideBySide && styles.row]}>
      {Children.map(children, (child) => (
        <View style={[styles.stack, isSideBySide && styles.column]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
