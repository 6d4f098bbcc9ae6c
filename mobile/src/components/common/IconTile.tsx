import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, type Tone, TONE_COLORS } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'brand' }: IconTileProps): ReactElement {
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: tone === 'brand' ? COLORS.iconTile : fill }]}>
      <Icon name={icon} size={20} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
