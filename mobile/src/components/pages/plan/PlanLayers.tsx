import {
  buildDrawingScene,
  buildEditorOverlayScene,
  buildFloorScene,
  listDraggedRecordIds,
  omitRecordGroups,
  type PlanEditorState,
  type PlanSceneInput,
} from '@levelmark/core';
import { type ReactElement, useMemo } from 'react';

import { CanvasLayer } from '../../canvas/CanvasLayer';

/** Draws the saved records in one layer and whatever follows the finger in another. */
export function PlanLayers({
  state,
  drawing,
  symbols,
  units,
  viewport,
}: PlanSceneInput & { state: PlanEditorState }): ReactElement {
  const input = useMemo(
    () => ({ drawing, symbols, units, viewport }),
    [drawing, symbols, units, viewport],
  );
  const drawingScene = useMemo(() => {
    const { outline, underlay } = input.drawing.plan;
    // A filled floor would hide the underlay.
    return [
      ...(underlay ? [] : buildFloorScene(outline, input.viewport)),
      ...buildDrawingScene(input),
    ];
  }, [input]);
  // A string stays equal from one move of a drag to the next, which an array does not.
  const draggedIdsKey = listDraggedRecordIds(state).join();
  const staticScene = useMemo(
    () => omitRecordGroups(drawingScene, draggedIdsKey.split(',')),
    [drawingScene, draggedIdsKey],
  );
  const overlayScene = useMemo(() => buildEditorOverlayScene(state, input), [state, input]);

  return (
    <>
      <CanvasLayer scene={staticScene} viewport={viewport} />
      <CanvasLayer scene={overlayScene} viewport={viewport} />
    </>
  );
}
