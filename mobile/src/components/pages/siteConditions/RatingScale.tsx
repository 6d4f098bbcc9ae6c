import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

interface RatingScaleProps<Value> {
  steps: readonly { value: Value; label: string; color: string }[];
  value: Value;
}

/** Repeats the card's text as a picture, so screen readers skip it. */
export function RatingScale<Value extends string>({
  steps,
  value,
}: RatingScaleProps<Value>): ReactElement {
  return (
    <View aria-hidden style={styles.scale}>
      {steps.map((step) => {
        const isCurrent = step.value === value;
        return (
          <View key={step.value} style={styles.step}>
            <View style={styles.pointer}>
              {isCurrent && <Icon name="triangle-down" size={12} />}
            </View>
            <View
              style={[styles.bar, { backgroundColor: step.color }, isCurrent && styles.currentBar]}
            />
            <AppText
              variant={isCurrent ? 'label' : 'secondary'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {step.label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  pointer: { height: SPACING.md },
  bar: { alignSelf: 'stretch', height: SPACING.md, borderRadius: RADII.chip },
  currentBar: { borderWidth: 2, borderColor: COLORS.text },
});
