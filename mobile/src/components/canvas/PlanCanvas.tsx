import { type Bounds, buildDotGridScene } from '@levelmark/core';
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { CanvasButtons } from './CanvasButtons';
import { CanvasGestures } from './CanvasGestures';
import { CanvasHint } from './CanvasHint';
import { CanvasLayer } from './CanvasLayer';
import { type CanvasTransform, getInverseStyle, getTransformStyle } from './canvasTransform';
import type { CanvasController } from './useCanvasController';
import { type PointerHandlers, usePointerDispatcher } from './usePointerDispatcher';

interface PlanCanvasProps extends PointerHandlers {
  controller: CanvasController;
  /** What the fit button shows. */
  bounds: Bounds;
  hint?: string;
  hasDotGrid?: boolean;
  /** Floating buttons, shown opposite the zoom buttons. */
  actions?: ReactNode;
  /** `CanvasLayer` elements, drawn for `controller.viewport`. */
  children: ReactNode;
}

export function PlanCanvas({
  controller,
  bounds,
  hint,
  hasDotGrid = false,
  actions,
  children,
  ...handlers
}: PlanCanvasProps): ReactElement {
  const { viewport, setSize, setTransform } = controller;
  const [isMeasured, setIsMeasured] = useState(false);
  const dispatchPointerEvent = usePointerDispatcher(viewport, handlers);
  const dotGridScene = useMemo(
    () => (hasDotGrid ? buildDotGridScene(viewport) : []),
    [hasDotGrid, viewport],
  );

  const liveTransform = useSharedValue<CanvasTransform>(viewport);
  useLayoutEffect(() => liveTransform.set(viewport), [liveTransform, viewport]);

  // The outer view applies the live transform, and the inner view inverts the one that the layers
  // were drawn for. The inverse changes in the same commit as the layers, so nothing jumps.
  const liveStyle = useAnimatedStyle(() => getTransformStyle(liveTransform.get()));
  const inverseStyle = getInverseStyle(viewport);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width === 0 || layout.height === 0) return;
    setSize({ widthPx: layout.width, heightPx: layout.height });
    setIsMeasured(true);
  };

  return (
    <View style={styles.canvas} onLayout={handleLayout}>
      <Animated.View
        testID="canvas-transform"
        style={[styles.layers, !isMeasured && styles.hidden, liveStyle]}
      >
        <View style={[styles.layers, inverseStyle]}>
          <CanvasLayer scene={dotGridScene} viewport={viewport} />
          {children}
        </View>
      </Animated.View>
      <CanvasGestures
        transform={liveTransform}
        hasDragHandler={handlers.dragHandler !== undefined}
        hasLongPressHandler={handlers.onLongPress !== undefined}
        dispatchPointerEvent={dispatchPointerEvent}
        onTransformEnd={setTransform}
      />
      {hint !== undefined && <CanvasHint text={hint} />}
      <CanvasButtons controller={controller} bounds={bounds} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  layers: { position: 'absolute', inset: 0, transformOrigin: 'left top', pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
