import {
  type Bounds,
  centerViewport,
  fitViewport,
  type Point,
  type Size,
  type Viewport,
} from '@levelmark/core';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { type CanvasTransform, scaleTransform } from './canvasTransform';

// Leaves room for the dimension lines around the outline.
const FIT_PADDING_PX = 36;
// Keep a fitted drawing clear of the hint and of the buttons.
const FIT_INSETS_PX = {
  tall: { top: 24, bottom: 52, side: 0 },
  short: { top: 16, bottom: 4, side: 36 },
};
const TALL_CANVAS_MIN_HEIGHT_PX = 320;

/** When the canvas is resized, bounds stay fitted, a centre stays centred, and a transform stays as it is. */
type Framing =
  { bounds: Bounds } | { center: Point; pxPerM: number } | { transform: CanvasTransform };

/** A short canvas has more width than height to spare, so it has fewer buttons, beside the drawing. */
export function isShortCanvas({ heightPx }: Size): boolean {
  return heightPx < TALL_CANVAS_MIN_HEIGHT_PX;
}

function fitBetweenInsets(bounds: Bounds, size: Size): Viewport {
  const { top, bottom, side } = FIT_INSETS_PX[isShortCanvas(size) ? 'short' : 'tall'];
  const widthPx = size.widthPx - 2 * side;
  const heightPx = size.heightPx - top - bottom;
  const paddingPx = Math.min(FIT_PADDING_PX, heightPx / 8);
  const viewport = fitViewport(bounds, { widthPx, heightPx }, paddingPx);
  return {
    ...viewport,
    ...size,
    originXPx: viewport.originXPx + side,
    originYPx: viewport.originYPx + top,
  };
}

function resolveViewport(framing: Framing, size: Size): Viewport {
  if ('bounds' in framing) return fitBetweenInsets(framing.bounds, size);
  if ('center' in framing) return centerViewport(framing.center, framing.pxPerM, size);
  return { ...framing.transform, ...size };
}

/** Every function keeps its identity. */
export interface CanvasController {
  viewport: Viewport;
  /** False after a pan, a zoom or `centerOn`, until the next `fitBounds`. */
  isFitted: boolean;
  fitBounds: (bounds: Bounds) => void;
  centerOn: (point: Point, pxPerM?: number) => void;
  zoomBy: (factor: number) => void;
  setTransform: (transform: CanvasTransform) => void;
  setSize: (size: Size) => void;
}

export function useCanvasController(initialBounds: Bounds): CanvasController {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ widthPx: width, heightPx: height });
  const [framing, setFraming] = useState<Framing>({ bounds: initialBounds });

  const viewport = useMemo(() => resolveViewport(framing, size), [framing, size]);
  const fitBounds = useCallback((bounds: Bounds) => setFraming({ bounds }), []);
  const setTransform = useCallback((transform: CanvasTransform) => setFraming({ transform }), []);
  const centerOn = useLatestCallback((center: Point, pxPerM: number = viewport.pxPerM) =>
    setFraming({ center, pxPerM }),
  );
  const zoomBy = useLatestCallback((factor: number) =>
    setTransform(scaleTransform(viewport, factor, { x: size.widthPx / 2, y: size.heightPx / 2 })),
  );
  const isFitted = 'bounds' in framing;

  return useMemo(
    () => ({ viewport, isFitted, fitBounds, centerOn, zoomBy, setTransform, setSize }),
    [viewport, isFitted, fitBounds, centerOn, zoomBy, setTransform],
  );
}
