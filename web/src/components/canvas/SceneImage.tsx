import { renderSceneToSvg, type Scene, type Size } from '@levelmark/core';
import { type ReactElement, useId } from 'react';

interface SceneImageProps {
  scene: Scene;
  size: Size;
  label: string;
}

export function SceneImage({ scene, size, label }: SceneImageProps): ReactElement {
  // `renderSceneToSvg` escapes every text and attribute.
  const markup = { __html: renderSceneToSvg(scene, size, useId()) };
  return (
    <div
      role="img"
      aria-label={label}
      style={{ lineHeight: 0, pointerEvents: 'none' }}
      dangerouslySetInnerHTML={markup}
    />
  );
}
