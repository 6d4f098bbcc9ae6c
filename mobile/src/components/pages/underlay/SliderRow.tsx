import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/AppText';

interface SliderRowProps {
  label: string;
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onValueChange: (value: number) => void;
  onSlidingComplete: (value: number) => void;
}

export function SliderRow({
  label,
  valueText,
  value,
  minimumValue,
  maximumValue,
  step,
  onValueChange,
  onSlidingComplete,
}: SliderRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <Slider
        // Slider treats a value of 0 as unset, so its range is shifted to start at 0.
        value={value - minimumValue}
        maximumValue={maximumValue - minimumValue}
        step={step}
        onValueChange={(offset) => onValueChange(minimumValue + offset)}
        onSlidingComplete={(offset) => onSlidingComplete(minimumValue + offset)}
        aria-label={label}
        aria-valuetext={valueText}
        tapToSeek
        minimumTrackTintColor={COLORS.brand}
        maximumTrackTintColor={COLORS.disabled}
        thumbTintColor={COLORS.brand}
        style={styles.slider}
      />
      <AppText variant="label" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: 56 },
  slider: { flex: 1, height: SIZES.touchTarget },
  value: { minWidth: 48, textAlign: 'right' },
});
