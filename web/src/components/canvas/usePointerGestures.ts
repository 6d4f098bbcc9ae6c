import {
  convertToPlan,
  getDistance,
  type Point,
  subtractPoints,
  type Viewport,
} from '@levelmark/core';
import { type PointerEvent, useRef } from 'react';
import { panViewport } from './viewportChanges';

const DRAG_THRESHOLD_PX = 4;
const PRIMARY_BUTTON = 0;

export interface DragHandler {
  /** Returns false to let the drag pan the canvas. */
  onDragStart: (position: Point, viewport: Viewport) => boolean;
  onDragMove: (position: Point, viewport: Viewport) => void;
  onDragEnd: (position: Point, viewport: Viewport) => void;
  onDragCancel: () => void;
}

/** Each handler receives a plan position. */
export interface PointerHandlers {
  onClick?: (position: Point, viewport: Viewport) => void;
  onHover?: (position: Point, viewport: Viewport) => void;
  dragHandler?: DragHandler;
}

interface Gesture {
  mode: 'press' | 'pan' | 'drag';
  startPx: Point;
  startViewport: Viewport;
}

type GestureProps = Record<
  'onPointerDown' | 'onPointerMove' | 'onPointerUp' | 'onPointerCancel',
  (event: PointerEvent) => void
>;

export function getScreenPoint(
  event: { clientX: number; clientY: number },
  element: Element,
): Point {
  const { left, top } = element.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

/** Turns pointer events into clicks, drags and pans. Any button but the primary one always pans. */
export function usePointerGestures(
  viewport: Viewport,
  setViewport: (viewport: Viewport) => void,
  { onClick, onHover, dragHandler }: PointerHandlers,
): GestureProps {
  const gestureRef = useRef<Gesture>(undefined);

  function onPointerDown(event: PointerEvent): void {
    if (!event.isPrimary) return;
    // A field saves on blur, which a touch would otherwise cause only after the selection changes.
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
    event.currentTarget.setPointerCapture(event.pointerId);
    gestureRef.current = {
      mode: event.button === PRIMARY_BUTTON ? 'press' : 'pan',
      startPx: getScreenPoint(event, event.currentTarget),
      startViewport: viewport,
    };
  }

  function onPointerMove(event: PointerEvent): void {
    const gesture = gestureRef.current;
    if (!event.isPrimary) return;
    const pointPx = getScreenPoint(event, event.currentTarget);
    if (!gesture) {
      onHover?.(convertToPlan(pointPx, viewport), viewport);
      return;
    }
    if (gesture.mode === 'press' && getDistance(gesture.startPx, pointPx) >= DRAG_THRESHOLD_PX) {
      const isHandled = dragHandler?.onDragStart(
        convertToPlan(gesture.startPx, viewport),
        viewport,
      );
      gesture.mode = isHandled ? 'drag' : 'pan';
    }
    if (gesture.mode === 'drag')
      dragHandler?.onDragMove(convertToPlan(pointPx, viewport), viewport);
    if (gesture.mode === 'pan')
      setViewport(panViewport(gesture.startViewport, subtractPoints(pointPx, gesture.startPx)));
  }

  function onPointerUp(event: PointerEvent): void {
    if (!event.isPrimary) return;
    const position = convertToPlan(getScreenPoint(event, event.currentTarget), viewport);
    if (gestureRef.current?.mode === 'press') onClick?.(position, viewport);
    if (gestureRef.current?.mode === 'drag') dragHandler?.onDragEnd(position, viewport);
    gestureRef.current = undefined;
  }

  function onPointerCancel(): void {
    if (gestureRef.current?.mode === 'drag') dragHandler?.onDragCancel();
    gestureRef.current = undefined;
  }

  return { onPointerDown, onPointerMove, onPointerUp, onPointerCancel };
}
