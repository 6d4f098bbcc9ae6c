import { convertToScreen, type Underlay, type Viewport } from '@levelmark/core';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

// Android refuses to draw a bitmap above 100 MiB, at 4 bytes a pixel.
const MAX_FULL_SIZE_PIXEL_COUNT = 25 * 1024 * 1024;

interface UnderlayImageProps {
  underlay: Underlay;
  uri: string;
  viewport: Viewport;
}

/** A canvas layer. It is not an SVG image, which Android would downsample to 2,048 px. */
export function UnderlayImage({ underlay, uri, viewport }: UnderlayImageProps): ReactElement {
  const { widthPx, heightPx, opacity, rotationDeg, scaleMPerPx } = underlay;
  const center = convertToScreen(underlay.position, viewport);
  return (
    <Image
      testID="underlay"
      source={{ uri }}
      resizeMethod={widthPx * heightPx <= MAX_FULL_SIZE_PIXEL_COUNT ? 'none' : 'scale'}
      style={{
        position: 'absolute',
        left: center.x - widthPx / 2,
        top: center.y - heightPx / 2,
        width: widthPx,
        height: heightPx,
        opacity,
        transform: [{ rotate: `${rotationDeg}deg` }, { scale: scaleMPerPx * viewport.pxPerM }],
      }}
    />
  );
}
