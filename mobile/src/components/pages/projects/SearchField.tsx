import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  COLORS,
  FONTS,
  MAX_INLINE_FONT_SCALE,
  RADII,
  SPACING,
  TEXT_STYLES,
} from '../../../constants/theme';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';

const LABEL = 'Search client or address';

export function SearchField({
  value,
  onChangeText,
  onFocus,
}: {
  value: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
}): ReactElement {
  return (
    <View style={styles.field}>
      <Icon name="magnify" color={COLORS.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={COLORS.secondaryText}
        maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={COLORS.secondaryText}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    paddingLeft: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: COLORS.text,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
