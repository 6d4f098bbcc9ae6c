import {
  type Bounds,
  findSelectedElement,
  getBounds,
  getBoundsCenter,
  getPlanBounds,
  listUnderlayCorners,
  type Plan,
  type PlanDrawing,
  type Point,
} from '@levelmark/core';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useWorkspace } from '../workspace/useWorkspace';
import type { PlanEditor } from './usePlanEditor';

const FOCUS_PX_PER_M = 45;

/** Returns what the fit button shows: the drawing or, before it has an outline, the underlay or the draft. */
export function getEditorBounds(drawing: PlanDrawing, draftPoints: readonly Point[]): Bounds {
  const { outline, underlay } = drawing.plan;
  const points = [...draftPoints, ...(underlay ? listUnderlayCorners(underlay) : [])];
  return outline.length === 0 && points.length > 1 ? getBounds(points) : getPlanBounds(drawing);
}

/** Returns a key that changes when the outline or underlay is added, removed, replaced or rescaled. */
export function getFramingKey({ outline, source, isScaled, underlay }: Plan): string {
  return [outline.length === 0, source, isScaled, underlay?.mediaId, underlay?.scaleMPerPx].join();
}

/** Fits a new or rescaled outline or underlay, and selects and centres the route's `focusId`. */
export function usePlanFraming({ dispatch }: PlanEditor): void {
  const { content, canvas, focusId } = useWorkspace();
  const { outline } = content.plan;
  const framingKey = getFramingKey(content.plan);
  const framingKeyRef = useRef(framingKey);

  const fitDrawing = useEffectEvent((hasChanged: boolean) => {
    if (hasChanged)
      dispatch({ type: 'selectTool', tool: outline.length === 0 ? 'outline' : 'select' });
    if (hasChanged || canvas.isFitted) canvas.fitBounds(getEditorBounds(content, []));
  });
  useEffect(() => {
    fitDrawing(framingKeyRef.current !== framingKey);
    framingKeyRef.current = framingKey;
  }, [framingKey]);

  const focusRecord = useEffectEvent((id: string) => {
    const element =
      findSelectedElement(content, { type: 'item', id }) ??
      findSelectedElement(content, { type: 'pin', id });
    if (element?.type !== 'item' && element?.type !== 'pin') return;
    dispatch({ type: 'selectTool', tool: 'select' });
    dispatch({ type: 'select', selection: { type: element.type, id } });
    const points = element.type === 'item' ? element.item.points : [element.pin];
    canvas.centerOn(getBoundsCenter(getBounds(points)), FOCUS_PX_PER_M);
  });
  useEffect(() => {
    if (focusId !== undefined) focusRecord(focusId);
  }, [focusId]);
}
