import { buildUnderlayLayer, type Media, type Underlay, type Viewport } from '@levelmark/core';
import { type ReactElement, useMemo } from 'react';

import { useMediaFile } from '../../../services/hooks';
import { CanvasLayer } from '../../canvas/CanvasLayer';

interface UnderlayLayerProps {
  underlay: Underlay;
  media: Media;
  viewport: Viewport;
}

export function UnderlayLayer({ underlay, media, viewport }: UnderlayLayerProps): ReactElement {
  const { uri } = useMediaFile(media);
  const scene = useMemo(
    () => (uri === undefined ? [] : buildUnderlayLayer(underlay, uri, viewport)),
    [underlay, uri, viewport],
  );
  return <CanvasLayer scene={scene} viewport={viewport} />;
}
