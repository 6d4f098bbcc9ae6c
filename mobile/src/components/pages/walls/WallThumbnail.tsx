import { buildWallLocationScene, type ProfileLocation } from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../../constants/theme';
import { SceneView } from '../../canvas/SceneView';
import { useWorkspace } from '../workspace/useWorkspace';

const SIZE = { widthPx: 76, heightPx: 76 };

export function WallThumbnail(
  location: Pick<ProfileLocation, 'wallKey' | 'distanceAlongWallM'>,
): ReactElement {
  const { outline } = useWorkspace().content.plan;
  return (
    <View
      accessible
      role="img"
      aria-label="The wall on the plan, with station 0 marked"
      style={styles.tile}
    >
      <SceneView scene={buildWallLocationScene(outline, location, SIZE)} size={SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.tile, backgroundColor: COLORS.background },
});
