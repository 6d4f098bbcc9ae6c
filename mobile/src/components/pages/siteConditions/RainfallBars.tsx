import { formatMagnitude } from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SITE_COLORS, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';

interface RainfallBarsProps {
  precipitationMm: number;
  evapotranspirationMm: number;
}

export function RainfallBars({
  precipitationMm,
  evapotranspirationMm,
}: RainfallBarsProps): ReactElement {
  const units = useUnits();
  const maxMm = Math.max(precipitationMm, evapotranspirationMm, 1);
  const bars = [
    { label: 'Rain', valueMm: precipitationMm, color: SITE_COLORS.rain },
    { label: 'Evaporation', valueMm: evapotranspirationMm, color: SITE_COLORS.evaporation },
  ];
  return (
    <View style={styles.bars}>
      {bars.map(({ label, valueMm, color }) => (
        <View key={label} accessible style={styles.bar}>
          <View style={styles.texts}>
            <AppText variant="secondary">{label}</AppText>
            <AppText variant="label">{formatMagnitude(valueMm, units)}</AppText>
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                { width: `${(100 * valueMm) / maxMm}%`, backgroundColor: color },
              ]}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.sm },
  bar: { gap: SPACING.xs },
  texts: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { borderRadius: RADII.chip, backgroundColor: COLORS.background },
  fill: { height: SPACING.md, borderRadius: RADII.chip },
});
