import {
  buildLegendBarScene,
  formatCount,
  getLegendLabels,
  LEGEND_BAR_HEIGHT_PX,
  listForeignReadings,
  listTopoFigures,
  type Topo,
} from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_INLINE_FONT_SCALE, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { FullWidthScene } from '../../canvas/FullWidthScene';
import { AppText } from '../../common/AppText';
import { Figure, FigureRow } from '../../common/Figure';
import { Notice } from '../../common/Notice';

const LEGEND_TEXT_PROPS = {
  variant: 'caption',
  maxFontSizeMultiplier: MAX_INLINE_FONT_SCALE,
} as const;

/** The key figures of `topo` above its legend. */
export function TopoSummary({ topo }: { topo: Topo }): ReactElement {
  const units = useUnits();
  const { low, high } = getLegendLabels(topo, units);
  const foreignCount = listForeignReadings(topo.content).length;
  return (
    <>
      <FigureRow>
        {listTopoFigures(topo, units).map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </FigureRow>
      {topo.map && (
        <View style={styles.legend}>
          <FullWidthScene
            label={`Heat map legend: red is ${low}, blue is ${high}`}
            heightPx={LEGEND_BAR_HEIGHT_PX}
            buildScene={({ widthPx }) => buildLegendBarScene(topo.scale, widthPx)}
          />
          <View aria-hidden style={styles.labels}>
            <AppText {...LEGEND_TEXT_PROPS} style={styles.low}>
              {low}
            </AppText>
            <AppText {...LEGEND_TEXT_PROPS}>0</AppText>
            <AppText {...LEGEND_TEXT_PROPS} style={styles.high}>
              {high}
            </AppText>
          </View>
        </View>
      )}
      {foreignCount > 0 && (
        <Notice
          tone="warning"
          message={`The map leaves out ${formatCount(foreignCount, 'reading')} taken from another reference. See Elevations.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.xs },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  low: { flex: 1 },
  high: { flex: 1, textAlign: 'right' },
});
