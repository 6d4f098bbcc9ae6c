import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, OPACITIES, RADII } from '../../constants/theme';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row toggles, because a switch alone is hard to press in gloves. */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const content = (
    <RowContent {...contentProps}>
      <View style={[styles.track, value && styles.trackOn, isDisabled && styles.trackDisabled]}>
        <View style={styles.thumb} />
      </View>
    </RowContent>
  );
  // A disabled row keeps its contrast, because its subtitle gives the reason.
  if (isDisabled) {
    return (
      <View accessible role="switch" aria-checked={value} aria-disabled>
        {content}
      </View>
    );
  }
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onValueChange(!value)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: RADII.pill, backgroundColor: COLORS.disabled },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.brand },
  trackDisabled: { opacity: OPACITIES.disabled },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: COLORS.surface },
});
