import {
  canTakeReading,
  convertToScreen,
  getBounds,
  getBoundsCenter,
  isPointInBounds,
  type PlanNode,
  type Point,
} from '@levelmark/core';
import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useWorkspace } from '../workspace/useWorkspace';

/** At this zoom every reading keeps its label, and every node is a full touch target. */
const MIN_NODE_PITCH_PX = 48;
/** Keeps the selected node clear of the canvas's sides, and of its hint and buttons. */
const INSET_PX = { x: 80, y: 76 };

/** Returns a function that brings a node into view, with as much of the house as fits around it. */
export function useFollowNode(selectedNode: PlanNode | undefined): (node: Point) => void {
  const { content, canvas } = useWorkspace();
  const { gridSpacingM } = content.survey;
  const { viewport } = canvas;
  const isKeypadOpen = canTakeReading(content.survey, selectedNode);
  // On a phone, the canvas shrinks when the keypad opens below it.
  const isHeightKnown = useIsWideLayout() || isKeypadOpen;

  const followNode = (node: Point): void => {
    const clearBounds = {
      minX: INSET_PX.x,
      minY: INSET_PX.y,
      maxX: viewport.widthPx - INSET_PX.x,
      maxY: viewport.heightPx - INSET_PX.y,
    };
    if (isHeightKnown && isPointInBounds(convertToScreen(node, viewport), clearBounds)) return;

    const pxPerM = Math.max(viewport.pxPerM, MIN_NODE_PITCH_PX / gridSpacingM);
    const maxOffsetXM = (viewport.widthPx / 2 - INSET_PX.x) / pxPerM;
    const maxOffsetYM = isHeightKnown
      ? Math.max(viewport.heightPx / 2 - INSET_PX.y, 0) / pxPerM
      : 0;
    const planCenter = getBoundsCenter(getBounds(content.plan.outline));
    canvas.centerOn(
      {
        x: clamp(planCenter.x, node.x - maxOffsetXM, node.x + maxOffsetXM),
        y: clamp(planCenter.y, node.y - maxOffsetYM, node.y + maxOffsetYM),
      },
      pxPerM,
    );
  };

  // A notice above the keypad, or a rotation, resizes the canvas after the node was selected.
  const handleResize = useEffectEvent(() => {
    if (selectedNode && isKeypadOpen) followNode(selectedNode);
  });
  useEffect(() => handleResize(), [viewport.widthPx, viewport.heightPx]);

  return followNode;
}
