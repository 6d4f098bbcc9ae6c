import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { COLORS, FONTS, SPACING, TEXT_STYLES } from '../../constants/theme';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { SheetPlacementContext } from './sheetContexts';

interface TextFieldProps extends FieldTexts, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  value,
  onChangeText,
  onBlur,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const Input = use(SheetPlacementContext) === 'bottom' ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  // A sheet's portal delivers `value` one render late, which would move the caret to the end.
  const [draft, setDraft] = useState({ text: value, baseValue: value });
  if (draft.baseValue !== value) setDraft({ text: value, baseValue: value });

  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <Input
        aria-label={label}
        placeholderTextColor={COLORS.secondaryText}
        // iOS moves a multiline field above the keyboard only if the field itself does not scroll.
        scrollEnabled={false}
        {...inputProps}
        value={draft.text}
        onChangeText={(text) => {
          setDraft({ text, baseValue: value });
          onChangeText(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: COLORS.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
