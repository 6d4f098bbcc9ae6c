import type { Scene, Size } from '@levelmark/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SceneView } from './SceneView';

interface FullWidthSceneProps {
  /** Read by screen readers. */
  label: string;
  heightPx: number;
  buildScene: (size: Size) => Scene;
}

/** Draws a scene as wide as its container, once that width is measured. */
export function FullWidthScene({ label, heightPx, buildScene }: FullWidthSceneProps): ReactElement {
  const [widthPx, setWidthPx] = useState(0);
  const size = { widthPx, heightPx };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: heightPx }}
      onLayout={(event) => setWidthPx(event.nativeEvent.layout.width)}
    >
      {widthPx > 0 && <SceneView scene={buildScene(size)} size={size} />}
    </View>
  );
}
