import {
  buildDoorsScene,
  buildFloorScene,
  buildOutlineScene,
  buildRoomLabelsScene,
  buildRoomsScene,
} from '@levelmark/core';
import { type ReactElement, useMemo } from 'react';

import { CanvasLayer } from '../../canvas/CanvasLayer';
import { useWorkspace } from '../workspace/useWorkspace';

/** The plan without its markup, as a background for measuring. */
export function FloorLayer({ hasRoomLabels = false }: { hasRoomLabels?: boolean }): ReactElement {
  const { content, canvas } = useWorkspace();
  const { plan, planItems } = content;
  const { viewport } = canvas;
  const scene = useMemo(
    () => [
      ...buildFloorScene(plan.outline, viewport),
      ...buildRoomsScene(planItems, viewport, 'muted'),
      ...buildOutlineScene(plan.outline, viewport),
      ...buildDoorsScene(planItems, viewport),
      ...(hasRoomLabels ? buildRoomLabelsScene(planItems, viewport) : []),
    ],
    [plan.outline, planItems, viewport, hasRoomLabels],
  );
  return <CanvasLayer scene={scene} viewport={viewport} />;
}
