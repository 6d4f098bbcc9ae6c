import type { Point } from '../../records/fields';
import { convertToScreen, type Viewport } from '../../scene/viewport';

export function convertAllToScreen(points: readonly Point[], viewport: Viewport): Point[] {
  return points.map((point) => convertToScreen(point, viewport));
}
