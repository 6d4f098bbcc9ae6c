import type { Scene, Size } from '@levelmark/core';
import { useElementSize } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { SceneImage } from './SceneImage';

interface FluidSceneProps {
  label: string;
  heightPx: number;
  buildScene: (size: Size) => Scene;
}

/** Draws a scene at the width of its parent. */
export function FluidScene({ label, heightPx, buildScene }: FluidSceneProps): ReactElement {
  const { ref, width } = useElementSize<HTMLDivElement>();
  const size = { widthPx: width, heightPx };
  return (
    <div ref={ref} style={{ height: heightPx, flex: 'none', contain: 'size' }}>
      {width > 0 && <SceneImage scene={buildScene(size)} size={size} label={label} />}
    </div>
  );
}
