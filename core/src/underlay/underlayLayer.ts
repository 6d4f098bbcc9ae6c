import { addPoints, rotatePoint } from '../geometry/point';
import type { Point } from '../records/fields';
import type { Underlay } from '../records/underlay';
import { roundPixel, type Scene } from '../scene/primitives';
import { convertToScreen, type Viewport } from '../scene/viewport';

/** Returns the plan positions of the image's corners, clockwise from its top left. */
export function listUnderlayCorners(underlay: Underlay): Point[] {
  const x = (underlay.widthPx * underlay.scaleMPerPx) / 2;
  const y = (underlay.heightPx * underlay.scaleMPerPx) / 2;
  const offsets = [
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ];
  return offsets.map((offset) =>
    addPoints(underlay.position, rotatePoint(offset, underlay.rotationDeg)),
  );
}

export function buildUnderlayLayer(underlay: Underlay, href: string, viewport: Viewport): Scene {
  const center = convertToScreen(underlay.position, viewport);
  const width = underlay.widthPx * underlay.scaleMPerPx * viewport.pxPerM;
  const height = underlay.heightPx * underlay.scaleMPerPx * viewport.pxPerM;
  return [
    {
      type: 'group',
      id: 'underlay',
      transform: `translate(${roundPixel(center.x)} ${roundPixel(center.y)}) rotate(${underlay.rotationDeg.toFixed(4)})`,
      children: [
        {
          type: 'image',
          href,
          x: -width / 2,
          y: -height / 2,
          width,
          height,
          opacity: underlay.opacity,
        },
      ],
    },
  ];
}
