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
// Keep a fitted drawing clear of the hint above it and the buttons below it.
const FIT_TOP_INSET_PX = 24;
const FIT_BOTTOM_INSET_PX = 44;

/** When the canvas is resized, bounds stay fitted, a centre stays centred, and a transform stays as it is. */
type Framing =
  { bounds: Bounds } | { center: Point; pxPerM: number } | { transform: CanvasTransform };

function fitBetweenInsets(bounds: Bounds, size: Size): Viewport {
  const heightPx = size.heightPx - FIT_TOP_INSET_PX - FIT_BOTTOM_INSET_PX;
  const paddingPx = Math.min(FIT_PADDING_PX, heightPx / 8);
  const viewport = fitViewport(bounds, { ...size, heightPx }, paddingPx);
  return { ...viewport, ...size, originYPx: viewport.originYPx + FIT_TOP_INSET_PX };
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
