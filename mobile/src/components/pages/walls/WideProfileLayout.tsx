import type { Wall, WallProfileHistory } from '@levelmark/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '../../../constants/theme';
import { Card } from '../../common/Card';
import { WallChart } from './WallChart';
import { WallsCanvas } from './WallsCanvas';
import { WallsLayout } from './WallsLayout';

interface WideProfileLayoutProps {
  history: WallProfileHistory;
  /** The position to mark on the wall of a level profile. */
  stationDistanceM?: number;
  onSelectWall?: (wall: Wall) => void;
  /** The content of the side panel. */
  children: ReactNode;
}

/** A tablet's view of one profile: the plan above the chart, beside the panel. */
export function WideProfileLayout({
  history,
  stationDistanceM,
  onSelectWall,
  children,
}: WideProfileLayoutProps): ReactElement {
  const { profile, wall, earlier } = history;
  return (
    <WallsLayout panel={children}>
      <WallsCanvas
        selectedWall={wall}
        markedDistanceM={profile.distanceAlongWallM ?? stationDistanceM}
        onSelectWall={onSelectWall}
      />
      {profile.stations.length + earlier.length > 0 && (
        <SafeAreaView edges={['bottom']} style={styles.chart}>
          <Card>
            <View style={profile.profileType === 'plumb' && styles.plumbChart}>
              <WallChart history={history} />
            </View>
          </Card>
        </SafeAreaView>
      )}
    </WallsLayout>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  // The full width would exaggerate a bow.
  plumbChart: { width: '100%', maxWidth: 400, alignSelf: 'center' },
});
