import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COLORS,
  MAX_CONTROL_FONT_SCALE,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** With more segments, an equal share of a small phone is too narrow for a long label. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length <= MAX_EQUAL_SEGMENT_COUNT && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={isSelected ? 'label' : 'secondary'}
                color={isSelected ? COLORS.brand : COLORS.text}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.tile, backgroundColor: COLORS.segmentTrack },
  target: { flexGrow: 1, flexShrink: 1, height: SIZES.touchTarget, padding: 3 },
  equalWidth: { flexBasis: 0 },
  segment: {
    flex: 1,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
  },
  selected: { backgroundColor: COLORS.surface, boxShadow: SHADOWS.segment },
});
