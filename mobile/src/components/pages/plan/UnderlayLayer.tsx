import type { Media, Underlay, Viewport } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useMediaFile } from '../../../services/hooks';
import { UnderlayImage } from '../../canvas/UnderlayImage';

interface UnderlayLayerProps {
  underlay: Underlay;
  media: Media;
  viewport: Viewport;
}

export function UnderlayLayer({ media, ...imageProps }: UnderlayLayerProps): ReactElement | null {
  const { uri } = useMediaFile(media);
  return uri === undefined ? null : <UnderlayImage uri={uri} {...imageProps} />;
}
