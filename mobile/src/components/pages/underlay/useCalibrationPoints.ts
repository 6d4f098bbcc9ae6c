import {
  addPoints,
  CALIBRATION_HANDLE_RADIUS_PX,
  findNearestPoint,
  type Point,
  type Segment,
  subtractPoints,
} from '@levelmark/core';
import { useRef, useState } from 'react';

import type { DragHandler } from '../../canvas/usePointerDispatcher';

// Wider than the handle, so that a finger can drag it without covering its crosshair.
const DRAG_RADIUS_PX = 2 * CALIBRATION_HANDLE_RADIUS_PX;

interface CalibrationPoints {
  points: readonly Point[];
  /** Set once both points exist. */
  line: Segment | undefined;
  /** Adds a point or, when there are two, moves the nearer one. */
  setPoint: (position: Point) => void;
  clearPoints: () => void;
  dragHandler: DragHandler;
}

export function useCalibrationPoints(pxPerM: number): CalibrationPoints {
  const [points, setPoints] = useState<readonly Point[]>([]);
  const dragRef = useRef({ index: 0, offset: { x: 0, y: 0 }, initialPoints: points });
  const [start, end] = points;

  const setPoint = (position: Point): void => {
    const nearestPoint = findNearestPoint(points, position);
    setPoints(
      end
        ? points.map((point) => (point === nearestPoint ? position : point))
        : [...points, position],
    );
  };

  const moveDraggedPoint = (position: Point): void => {
    const { index, offset, initialPoints } = dragRef.current;
    setPoints(
      initialPoints.map((point, pointIndex) =>
        pointIndex === index ? addPoints(position, offset) : point,
      ),
    );
  };

  const dragHandler: DragHandler = {
    onDragStart: (position) => {
      const point = findNearestPoint(points, position, DRAG_RADIUS_PX / pxPerM);
      if (!point) return false;
      dragRef.current = {
        index: points.indexOf(point),
        offset: subtractPoints(point, position),
        initialPoints: points,
      };
      return true;
    },
    onDragMove: moveDraggedPoint,
    onDragEnd: moveDraggedPoint,
    onDragCancel: () => setPoints(dragRef.current.initialPoints),
  };

  return {
    points,
    line: start && end && { start, end },
    setPoint,
    clearPoints: () => setPoints([]),
    dragHandler,
  };
}
