import { formatElevationValue, getElevationUnit, type StationRow } from '@levelmark/core';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_INLINE_FONT_SCALE, SIZES, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';

interface StationTableProps {
  rows: readonly StationRow[];
  hasEarlierProfile: boolean;
}

function Cell(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE} {...props} />;
}

export function StationTable({ rows, hasEarlierProfile }: StationTableProps): ReactElement {
  const units = useUnits();
  const formatValue = (valueMm: number | undefined): string =>
    valueMm === undefined ? '–' : formatElevationValue(valueMm, units);
  const describeRow = ({ label, valueMm, earlierMm, changeMm }: StationRow): string => {
    const comparison =
      earlierMm === undefined
        ? ''
        : `, earlier ${formatValue(earlierMm)}, change ${formatValue(changeMm)}`;
    return `Station ${label}: ${formatValue(valueMm)}${comparison}`;
  };

  return (
    <View>
      <View style={styles.row}>
        <Cell variant="caption" style={styles.station}>
          Station
        </Cell>
        {(hasEarlierProfile
          ? ['Earlier', 'Now', 'Change']
          : [`Reading (${getElevationUnit(units)})`]
        ).map((heading) => (
          <Cell key={heading} variant="caption" style={styles.value}>
            {heading}
          </Cell>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.distM}
          accessible
          role="group"
          aria-label={describeRow(row)}
          style={[styles.row, styles.divided]}
        >
          <Cell variant="secondary" color={COLORS.text} style={styles.station}>
            {row.label}
          </Cell>
          {hasEarlierProfile && (
            <Cell variant="secondary" color={COLORS.text} style={styles.value}>
              {formatValue(row.earlierMm)}
            </Cell>
          )}
          <Cell variant="label" style={styles.value}>
            {formatValue(row.valueMm)}
          </Cell>
          {hasEarlierProfile && (
            <Cell variant="secondary" color={COLORS.text} style={styles.value}>
              {formatValue(row.changeMm)}
            </Cell>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget - SPACING.xs, flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: 1, borderTopColor: COLORS.divider },
  station: { flex: 1.2 },
  value: { flex: 1, textAlign: 'right' },
});
