import { type Coordinates, formatCoordinates } from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { IconTile } from '../../common/IconTile';
import { LocationActions } from './LocationActions';

interface LocationFieldProps {
  value?: Coordinates;
  onChange: (coordinates: Coordinates | undefined) => void;
}

export function LocationField({ value, onChange }: LocationFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.summary}>
        <IconTile
          icon={value ? 'map-marker-check-outline' : 'map-marker-outline'}
          tone={value ? 'success' : 'brand'}
        />
        <View aria-live="polite" style={styles.text}>
          <AppText>{value ? formatCoordinates(value) : 'No location yet'}</AppText>
          <AppText variant="caption">For soil, rainfall and drought</AppText>
        </View>
        {value && (
          <IconButton
            icon="close"
            label="Remove location"
            color={COLORS.secondaryText}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
      <LocationActions value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  summary: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
