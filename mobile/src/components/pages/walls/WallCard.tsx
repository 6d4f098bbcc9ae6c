import { formatProfileType, formatWallName, type WallProfileHistory } from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { WallThumbnail } from './WallThumbnail';

interface WallCardProps {
  history: WallProfileHistory;
  caption: string;
  /** The position to mark on the wall of a level profile. */
  stationDistanceM?: number;
  action: { label: string; onPress: () => void };
}

export function WallCard({
  history,
  caption,
  stationDistanceM,
  action,
}: WallCardProps): ReactElement {
  const units = useUnits();
  const { wallKey, distanceAlongWallM } = history.profile;
  return (
    <Card style={styles.card}>
      <WallThumbnail
        wallKey={wallKey}
        distanceAlongWallM={distanceAlongWallM ?? stationDistanceM}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="bodyStrong">
          {formatWallName(history)}
        </AppText>
        <AppText variant="secondary" color={COLORS.text}>
          {formatProfileType(history.profile, units)}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
      <Button variant="link" {...action} style={styles.action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  action: { maxWidth: '33%' },
});
