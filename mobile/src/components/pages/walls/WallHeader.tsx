import { formatProfileType, formatWallName, type WallProfileHistory } from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_INLINE_FONT_SCALE, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { WallThumbnail } from './WallThumbnail';

interface WallHeaderProps {
  history: WallProfileHistory;
  caption: string;
  /** The position to mark on the wall of a level profile. */
  stationDistanceM?: number;
  action: { label: string; onPress: () => void };
}

/** Names the profile. On a phone, where the plan is not in view, it also locates the wall. */
export function WallHeader({
  history,
  caption,
  stationDistanceM,
  action,
}: WallHeaderProps): ReactElement {
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const { wallKey, profileType, distanceAlongWallM } = history.profile;
  const content = (
    <>
      <View style={styles.text}>
        <AppText maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE} role="heading" variant="title">
          {formatWallName(history)}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE}
          variant="secondary"
          color={COLORS.text}
        >
          {profileType === 'level' ? 'Level profile' : formatProfileType(history.profile, units)}
        </AppText>
        <AppText maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE} variant="caption">
          {caption}
        </AppText>
      </View>
      <Button variant="link" {...action} style={styles.action} />
    </>
  );
  if (isWideLayout) return <View style={styles.row}>{content}</View>;
  return (
    <Card style={[styles.row, styles.card]}>
      <WallThumbnail
        wallKey={wallKey}
        distanceAlongWallM={distanceAlongWallM ?? stationDistanceM}
      />
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  card: { padding: SPACING.md },
  text: { flex: 1 },
  action: { maxWidth: '33%' },
});
