import { buildSectionChartScene, listSectionFigures, type Section } from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { FullWidthScene } from '../../canvas/FullWidthScene';
import { AppText } from '../../common/AppText';
import { Figure } from '../../common/Figure';
import { Notice } from '../../common/Notice';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { PanelHeader } from './PanelHeader';

const CHART_HEIGHTS_PX = { narrow: 132, wide: 240 };

function SectionDetails({ section }: { section: Section }): ReactElement {
  const units = useUnits();
  const heightPx = CHART_HEIGHTS_PX[useIsWideLayout() ? 'wide' : 'narrow'];
  return (
    <>
      {section.isScaled ? (
        <FullWidthScene
          label="Floor profile from A to B"
          heightPx={heightPx}
          buildScene={(size) => buildSectionChartScene(section, size, units)}
        />
      ) : (
        <Notice message="This plan is unscaled. Calibrate its underlay to see the profile, length and slope." />
      )}
      <View style={styles.figures}>
        {listSectionFigures(section, units).map((figure) => (
          <View key={figure.label} style={styles.figure}>
            <Figure {...figure} />
          </View>
        ))}
      </View>
    </>
  );
}

interface SectionPanelProps {
  section: Section | undefined;
  onClose: () => void;
}

export function SectionPanel({ section, onClose }: SectionPanelProps): ReactElement {
  return (
    <>
      <PanelHeader closeLabel="Close section" onClose={onClose}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            Section
          </AppText>
          <AppText variant="caption">
            {section
              ? 'Tap another point to start a new one'
              : 'Profile and slope between two measured points'}
          </AppText>
        </View>
      </PanelHeader>
      {section && <SectionDetails section={section} />}
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  figure: { width: '50%' },
});
