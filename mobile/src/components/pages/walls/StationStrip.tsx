import {
  findStation,
  formatElevationValue,
  formatStationDistance,
  type WallProfile,
} from '@levelmark/core';
import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { COLORS, MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';

const CELL_WIDTH = 76;
const CELL_PITCH = CELL_WIDTH + SPACING.sm;

interface StationStripProps {
  profile: WallProfile;
  distancesM: readonly number[];
  selectedDistM: number;
  onSelect: (distM: number) => void;
}

/** The stations in a row that scrolls to keep the selected one and its predecessor in view. */
export function StationStrip({
  profile,
  distancesM,
  selectedDistM,
  onSelect,
}: StationStripProps): ReactElement {
  const units = useUnits();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = Math.max(distancesM.indexOf(selectedDistM) - 1, 0) * CELL_PITCH;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cells}
    >
      {distancesM.map((distM) => {
        const station = findStation(profile, distM);
        const label = formatStationDistance(distM, units);
        const value = station && formatElevationValue(station.valueMm, units);
        const isSelected = distM === selectedDistM;
        return (
          <Touchable
            key={distM}
            aria-label={`Station ${label}: ${value ?? 'no reading'}`}
            aria-selected={isSelected}
            onPress={() => onSelect(distM)}
            style={[styles.cell, isSelected && styles.selected]}
          >
            <AppText
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {label}
            </AppText>
            <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {value ?? '–'}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACING.sm },
  cell: {
    width: CELL_WIDTH,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.selection, backgroundColor: COLORS.brandTint },
});
