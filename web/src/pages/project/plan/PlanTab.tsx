import {
  buildDotGridScene,
  buildDrawingScene,
  buildEditorOverlayScene,
  buildFloorScene,
  buildNorthArrowScene,
  buildScaleBarScene,
  buildUnderlayLayer,
  getBounds,
  getPlanBounds,
  listDraggedRecordIds,
  listUnderlayCorners,
  omitRecordGroups,
  type Scene,
  type Viewport,
} from '@levelmark/core';
import { type ReactElement, useEffect, useState } from 'react';
import { PlanCanvas } from '../../../components/canvas/PlanCanvas';
import type { DragHandler } from '../../../components/canvas/usePointerGestures';
import { CanvasLayout } from '../../../components/layout/CanvasLayout';
import { useSession } from '../../../services/SessionContext';
import { useSurveyContext } from '../projectContext';
import { PlanPanel } from './PlanPanel';
import { PlanToolbar } from './PlanToolbar';
import { UnderlayControls } from './UnderlayControls';
import { usePlanEditor } from './usePlanEditor';

const INSET_PX = 16;

export function PlanTab(): ReactElement {
  const { company, symbols } = useSession();
  const { projectContent, content, setHasTabDraft } = useSurveyContext();
  const editor = usePlanEditor();
  const { state, sendEvent } = editor;
  const [isUnderlayVisible, setIsUnderlayVisible] = useState(true);
  const { plan } = content;
  const underlayUrl = projectContent.media.find(
    ({ id }) => id === plan.underlay?.mediaId,
  )?.remoteUrl;
  const bounds =
    plan.underlay && plan.outline.length === 0
      ? getBounds(listUnderlayCorners(plan.underlay))
      : getPlanBounds(content);

  const hasUnfinishedShape = state.draftPoints.length > 1;
  useEffect(() => {
    setHasTabDraft(hasUnfinishedShape);
    return () => setHasTabDraft(false);
  }, [hasUnfinishedShape, setHasTabDraft]);

  function buildScene(viewport: Viewport): Scene {
    const input = { drawing: content, symbols, units: company.units, viewport };
    return [
      ...buildDotGridScene(viewport),
      ...buildFloorScene(plan.outline, viewport),
      ...(plan.underlay && underlayUrl && isUnderlayVisible
        ? buildUnderlayLayer(plan.underlay, underlayUrl, viewport)
        : []),
      ...omitRecordGroups(buildDrawingScene(input), listDraggedRecordIds(state)),
      ...buildEditorOverlayScene(state, input),
      ...buildNorthArrowScene(plan, { x: viewport.widthPx - 2 * INSET_PX, y: 3 * INSET_PX }),
      ...buildScaleBarScene(plan, viewport, company.units, {
        x: INSET_PX,
        y: viewport.heightPx - INSET_PX,
      }),
    ];
  }

  const dragHandler: DragHandler = {
    onDragStart: (point, viewport) =>
      sendEvent({ type: 'dragStart', point }, viewport).drag !== undefined,
    onDragMove: (point, viewport) => sendEvent({ type: 'dragMove', point }, viewport),
    onDragEnd: (point, viewport) => sendEvent({ type: 'dragEnd', point }, viewport),
    onDragCancel: () => sendEvent({ type: 'dragCancel' }),
  };

  const underlayControls = plan.underlay && (
    <UnderlayControls
      url={underlayUrl}
      isVisible={isUnderlayVisible}
      onVisibleChange={setIsUnderlayVisible}
    />
  );

  return (
    <CanvasLayout
      panelLabel="Plan details"
      panel={<PlanPanel editor={editor} underlayControls={underlayControls} />}
    >
      <PlanToolbar editor={editor} />
      <PlanCanvas
        label="Floor plan"
        bounds={bounds}
        cursor={state.tool === 'select' ? 'default' : 'crosshair'}
        buildScene={buildScene}
        dragHandler={dragHandler}
        onClick={(point, viewport) => sendEvent({ type: 'tap', point }, viewport)}
        onHover={(point, viewport) => sendEvent({ type: 'hover', point }, viewport)}
      />
    </CanvasLayout>
  );
}
