import { convertToPlan, type Point, type Viewport } from '@levelmark/core';
import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

export type PointerEventType =
  'tap' | 'longPress' | 'dragStart' | 'dragMove' | 'dragEnd' | 'dragCancel';

/** Receives plan positions. Two calls can arrive without a render between them. */
export interface DragHandler {
  /** Returns false to let the drag pan the canvas. */
  onDragStart: (point: Point) => boolean;
  onDragMove: (point: Point) => void;
  onDragEnd: (point: Point) => void;
  onDragCancel: () => void;
}

export interface PointerHandlers {
  onTap?: (point: Point) => void;
  onLongPress?: (point: Point) => void;
  dragHandler?: DragHandler;
}

/**
 * Returns a function of stable identity that passes a pointer event to its handler, in plan
 * coordinates, and returns true while `dragHandler` owns the drag.
 */
export function usePointerDispatcher(
  viewport: Viewport,
  { onTap, onLongPress, dragHandler }: PointerHandlers,
): (type: PointerEventType, screenPoint: Point) => boolean {
  const isDraggingRef = useRef(false);
  return useLatestCallback((type: PointerEventType, screenPoint: Point) => {
    const point = convertToPlan(screenPoint, viewport);
    const activeDragHandler = isDraggingRef.current ? dragHandler : undefined;
    switch (type) {
      case 'tap':
        onTap?.(point);
        break;
      case 'longPress':
        onLongPress?.(point);
        break;
      case 'dragStart':
        isDraggingRef.current = dragHandler?.onDragStart(point) ?? false;
        break;
      case 'dragMove':
        activeDragHandler?.onDragMove(point);
        break;
      case 'dragEnd':
        isDraggingRef.current = false;
        activeDragHandler?.onDragEnd(point);
        break;
      case 'dragCancel':
        isDraggingRef.current = false;
        activeDragHandler?.onDragCancel();
    }
    return isDraggingRef.current;
  });
}
