import {
  type Bounds,
  fitViewport,
  PLAN_PADDING_PX,
  type Scene,
  type Viewport,
} from '@levelmark/core';
import { Box, Flex, Paper } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { mdiFitToScreenOutline, mdiMinus, mdiPlus } from '@mdi/js';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { IconButton } from '../common/IconButton';
import { SceneImage } from './SceneImage';
import { getScreenPoint, type PointerHandlers, usePointerGestures } from './usePointerGestures';
import { zoomViewport } from './viewportChanges';

const BUTTON_ZOOM_FACTOR = 1.5;
const BUTTON_COLUMN_MIN_WIDTH_PX = 480;
const BUTTON_ROW_HEIGHT_PX = 56;
const WHEEL_PX_PER_DOUBLING = 300;

interface PlanCanvasProps extends PointerHandlers {
  label: string;
  /** What the canvas shows at first and after Fit. A change does not move the view. */
  bounds: Bounds;
  buildScene: (viewport: Viewport) => Scene;
  cursor?: 'grab' | 'default' | 'crosshair';
}

export function PlanCanvas({
  label,
  bounds,
  buildScene,
  cursor = 'grab',
  ...handlers
}: PlanCanvasProps): ReactElement {
  const { ref: sizeRef, width, height } = useElementSize<HTMLDivElement>();
  const surfaceRef = useRef<HTMLDivElement>(null);
  const [fittedBounds, setFittedBounds] = useState(bounds);
  const [movedViewport, setViewport] = useState<Viewport>();
  const size = { widthPx: width, heightPx: height };
  const hasButtonRow = width < BUTTON_COLUMN_MIN_WIDTH_PX;
  const fittedSize = hasButtonRow ? { ...size, heightPx: height - BUTTON_ROW_HEIGHT_PX } : size;
  const viewport = {
    ...(movedViewport ?? fitViewport(fittedBounds, fittedSize, PLAN_PADDING_PX)),
    ...size,
  };
  const gestureProps = usePointerGestures(viewport, setViewport, handlers);

  const zoomWithWheel = useEffectEvent((event: WheelEvent, surface: Element) => {
    event.preventDefault();
    setViewport(
      zoomViewport(
        viewport,
        2 ** (-event.deltaY / WHEEL_PX_PER_DOUBLING),
        getScreenPoint(event, surface),
      ),
    );
  });

  // React's own wheel listener is passive, so it cannot keep the page from scrolling.
  useEffect(() => {
    const surface = surfaceRef.current;
    const controller = new AbortController();
    surface?.addEventListener('wheel', (event) => zoomWithWheel(event, surface), {
      passive: false,
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);

  function zoomAboutCenter(factor: number): void {
    setViewport(zoomViewport(viewport, factor, { x: width / 2, y: height / 2 }));
  }

  function fitDrawing(): void {
    setFittedBounds(bounds);
    setViewport(undefined);
  }

  return (
    <Box ref={sizeRef} pos="relative" flex={1} style={{ contain: 'strict' }}>
      <div
        ref={surfaceRef}
        style={{ height: '100%', cursor, touchAction: 'none', userSelect: 'none' }}
        {...gestureProps}
      >
        {width > 0 && <SceneImage scene={buildScene(viewport)} size={size} label={label} />}
      </div>
      <Paper pos="absolute" right={12} bottom={12} shadow="sm" radius="lg" withBorder>
        <Flex direction={hasButtonRow ? 'row' : 'column'}>
          <IconButton
            icon={mdiPlus}
            label="Zoom in"
            onClick={() => zoomAboutCenter(BUTTON_ZOOM_FACTOR)}
          />
          <IconButton
            icon={mdiMinus}
            label="Zoom out"
            onClick={() => zoomAboutCenter(1 / BUTTON_ZOOM_FACTOR)}
          />
          <IconButton icon={mdiFitToScreenOutline} label="Fit the plan" onClick={fitDrawing} />
        </Flex>
      </Paper>
    </Box>
  );
}
