import type { Point } from '@levelmark/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type CanvasTransform, scaleTransform, translateTransform } from './canvasTransform';
import type { PointerEventType } from './usePointerDispatcher';

const DRAG_THRESHOLD_PX = 8;
// A press in gloves lasts longer than the default limit of 500 ms.
const MAX_TAP_DURATION_MS = 2000;

interface CanvasGesturesProps {
  transform: SharedValue<CanvasTransform>;
  hasDragHandler: boolean;
  hasLongPressHandler: boolean;
  /** Returns true while a drag handler owns the drag. */
  dispatchPointerEvent: (type: PointerEventType, screenPoint: Point) => boolean;
  onTransformEnd: (transform: CanvasTransform) => void;
}

/** Pans and zooms `transform` on the UI thread, and passes all other input to the JS thread. */
export const CanvasGestures = memo(function CanvasGestures({
  transform,
  hasDragHandler,
  hasLongPressHandler,
  dispatchPointerEvent,
  onTransformEnd,
}: CanvasGesturesProps): ReactElement {
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const isPanning = useSharedValue(false);

  const offerDrag = (screenPoint: Point): void => {
    if (!dispatchPointerEvent('dragStart', screenPoint)) isPanning.set(true);
  };

  const pan = usePanGesture({
    testID: 'canvas-pan',
    minDistance: DRAG_THRESHOLD_PX,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      'worklet';
      startPoint.set({ x, y });
    },
    onActivate: ({ numberOfPointers }) => {
      'worklet';
      const isDragOffered = hasDragHandler && numberOfPointers === 1;
      isPanning.set(!isDragOffered);
      if (isDragOffered) scheduleOnRN(offerDrag, startPoint.get());
    },
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (isPanning.get()) {
        transform.set(translateTransform(transform.get(), changeX, changeY));
      } else if (numberOfPointers > 1) {
        isPanning.set(true);
        scheduleOnRN(dispatchPointerEvent, 'dragCancel', { x, y });
      } else {
        scheduleOnRN(dispatchPointerEvent, 'dragMove', { x, y });
      }
    },
    onDeactivate: ({ x, y, canceled }) => {
      'worklet';
      if (isPanning.get()) scheduleOnRN(onTransformEnd, transform.get());
      else scheduleOnRN(dispatchPointerEvent, canceled ? 'dragCancel' : 'dragEnd', { x, y });
    },
  });

  const pinch = usePinchGesture({
    testID: 'canvas-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onTransformEnd, transform.get());
    },
  });

  const longPress = useLongPressGesture({
    testID: 'canvas-long-press',
    enabled: hasLongPressHandler,
    maxDistance: DRAG_THRESHOLD_PX,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(dispatchPointerEvent, 'longPress', { x, y });
    },
  });

  const tap = useTapGesture({
    testID: 'canvas-tap',
    maxDistance: DRAG_THRESHOLD_PX,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(dispatchPointerEvent, 'tap', { x, y });
    },
  });

  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), longPress, tap);
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="canvas"
        accessible
        role="img"
        aria-label="Drawing"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
});
