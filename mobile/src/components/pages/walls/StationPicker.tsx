import {
  findStation,
  formatElevationValue,
  formatStationDistance,
  type WallProfile,
} from '@levelmark/core';
import { type ComponentRef, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';
import { PanelList } from '../../layout/PanelList';
import { useIsWideLayout } from '../../layout/useIsWideLayout';

const CELL_WIDTH = 76;
const CELL_PITCH = CELL_WIDTH + SPACING.sm;
const ROW_PITCH = SIZES.button + SPACING.sm;
const GRID_COLUMN_COUNT = Math.floor(SIZES.sidePanelWidth / CELL_PITCH);

interface StationPickerProps {
  profile: WallProfile;
  distancesM: readonly number[];
  selectedDistM: number;
  onSelect: (distM: number) => void;
  addButton: ReactNode;
}

/** A grid on a tablet, or a row on a phone. It keeps the selected station and its predecessor in view. */
export function StationPicker({
  profile,
  distancesM,
  selectedDistM,
  onSelect,
  addButton,
}: StationPickerProps): ReactElement {
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const previousIndex = Math.max(distancesM.indexOf(selectedDistM) - 1, 0);
  useEffect(() => {
    const rowIndex = Math.floor(previousIndex / GRID_COLUMN_COUNT);
    scrollViewRef.current?.scrollTo(
      isWideLayout ? { y: rowIndex * ROW_PITCH } : { x: previousIndex * CELL_PITCH },
    );
  }, [previousIndex, isWideLayout]);

  const cells = distancesM.map((distM) => {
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
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {value ?? '–'}
        </AppText>
      </Touchable>
    );
  });

  if (isWideLayout) {
    return (
      <PanelList ref={scrollViewRef}>
        <View style={[styles.cells, styles.grid]}>
          {cells}
          {addButton}
        </View>
      </PanelList>
    );
  }
  return (
    <View style={styles.cells}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cells}
      >
        {cells}
      </ScrollView>
      {addButton}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  grid: { paddingBottom: SPACING.sm, flexWrap: 'wrap' },
  cell: {
    width: CELL_WIDTH,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.selection, backgroundColor: COLORS.brandTint },
});
