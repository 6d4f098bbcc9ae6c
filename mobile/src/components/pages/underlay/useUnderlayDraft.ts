import { addPoints, type Point, subtractPoints, type Underlay } from '@levelmark/core';
import { useMemo, useRef, useState } from 'react';

import type { DragHandler } from '../../canvas/usePointerDispatcher';

export interface UnderlayDraft {
  /** The saved underlay with the adjustment in progress. */
  underlay: Underlay;
  previewChanges: (changes: Partial<Underlay>) => void;
  saveChanges: (changes: Partial<Underlay>) => void;
  /** Moves the image. */
  dragHandler: DragHandler;
}

/** Previews a drag or a slider, so that each one is saved once and is one undo step. */
export function useUnderlayDraft(
  savedUnderlay: Underlay,
  onSave: (underlay: Underlay) => void,
): UnderlayDraft {
  const [changes, previewChanges] = useState<Partial<Underlay>>({});
  const underlay = useMemo(() => ({ ...savedUnderlay, ...changes }), [savedUnderlay, changes]);
  const dragOffsetRef = useRef<Point>({ x: 0, y: 0 });

  const saveChanges = (finalChanges: Partial<Underlay>): void => {
    onSave({ ...savedUnderlay, ...finalChanges });
    previewChanges({});
  };

  const dragHandler: DragHandler = {
    onDragStart: (point) => {
      dragOffsetRef.current = subtractPoints(savedUnderlay.position, point);
      return true;
    },
    onDragMove: (point) => previewChanges({ position: addPoints(point, dragOffsetRef.current) }),
    onDragEnd: (point) => saveChanges({ position: addPoints(point, dragOffsetRef.current) }),
    onDragCancel: () => previewChanges({}),
  };

  return { underlay, previewChanges, saveChanges, dragHandler };
}
