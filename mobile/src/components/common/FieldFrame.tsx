import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { AppText } from './AppText';

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldTexts {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, filled box and message of a form field. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" color={COLORS.secondaryText}>
        {label}
      </AppText>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {children}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="secondary" color={COLORS.danger}>
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.background,
  },
  focused: { borderColor: COLORS.selection },
  invalid: { borderColor: COLORS.danger },
});
