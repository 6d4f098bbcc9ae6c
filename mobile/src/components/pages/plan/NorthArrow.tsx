import { buildNorthArrowScene } from '@levelmark/core';
import { memo, type ReactElement } from 'react';

import { SceneView } from '../../canvas/SceneView';

const SCENE_SIZE_PX = 38;

export const NorthArrow = memo(function NorthArrow({
  northAngleDeg,
  sizePx,
}: {
  northAngleDeg: number;
  sizePx: number;
}): ReactElement {
  const children = buildNorthArrowScene(
    { northAngleDeg },
    { x: SCENE_SIZE_PX / 2, y: SCENE_SIZE_PX / 2 },
  );
  return (
    <SceneView
      scene={[{ type: 'group', transform: `scale(${sizePx / SCENE_SIZE_PX})`, children }]}
      size={{ widthPx: sizePx, heightPx: sizePx }}
    />
  );
});
