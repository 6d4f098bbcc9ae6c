import type { Scene, Viewport } from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneView } from './SceneView';

interface CanvasLayerProps {
  scene: Scene;
  viewport: Viewport;
}

/** An `Svg` redraws as a whole, so content that changes often belongs in a layer of its own. */
export function CanvasLayer({ scene, viewport }: CanvasLayerProps): ReactElement | null {
  if (scene.length === 0) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <SceneView scene={scene} size={viewport} />
    </View>
  );
}
