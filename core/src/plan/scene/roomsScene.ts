import polylabel from 'polylabel';

import { areBoundsOverlapping, getBounds } from '../../geometry/bounds';
import {
  convertToCoordinatePairs,
  isPointInPolygon,
  listPolygonEdges,
} from '../../geometry/polygon';
import type { PlanItem } from '../../records/planItem';
import { createObstacleIndex, createSegmentShape } from '../../scene/obstacles';
import { buildPolygonPath, type Scene } from '../../scene/primitives';
import { getScreenBounds, type Viewport } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { filterItemsByKind } from '../drawing';
import {
  createCenteredShape,
  estimateLinesSize,
  type ItemLabel,
  layOutLabels,
  wrapLabelText,
} from './labelLayout';
import { convertAllToScreen } from './screenPoints';

const FONT_SIZE_PX = 11;
const LABEL_PRECISION_PX = 4;

const WALL_PAINTS = {
  normal: { stroke: PALETTE.secondaryText, strokeWidth: 1.5 },
  muted: { stroke: PALETTE.mutedLine, strokeWidth: 1 },
};

export function buildRoomsScene(
  planItems: readonly PlanItem[],
  viewport: Viewport,
  tone: keyof typeof WALL_PAINTS = 'normal',
): Scene {
  return filterItemsByKind(planItems, 'room').map((room) => {
    const d = buildPolygonPath(convertAllToScreen(room.points, viewport));
    return { type: 'group', id: room.id, children: [{ type: 'path', d, ...WALL_PAINTS[tone] }] };
  });
}

/** Lists the names of the rooms in view that fit inside them at this zoom. */
export function listRoomLabels(planItems: readonly PlanItem[], viewport: Viewport): ItemLabel[] {
  return filterItemsByKind(planItems, 'room').flatMap((room) => {
    const polygon = convertAllToScreen(room.points, viewport);
    const bounds = getBounds(polygon);
    if (!areBoundsOverlapping(bounds, getScreenBounds(viewport))) return [];
    const { minX, maxX } = bounds;
    const lines = wrapLabelText(room.label, FONT_SIZE_PX, maxX - minX);
    const { widthPx, heightPx } = estimateLinesSize(lines, FONT_SIZE_PX);
    if (lines.length === 0 || widthPx > maxX - minX) return [];

    const [x, y] = polylabel([convertToCoordinatePairs(polygon)], LABEL_PRECISION_PX);
    const walls = createObstacleIndex(listPolygonEdges(polygon).map(createSegmentShape));
    const centers = [0, -1, 1, -2, 2]
      .map((lineOffset) => ({ x, y: y + lineOffset * FONT_SIZE_PX }))
      .filter(
        (center) =>
          walls.isFree(createCenteredShape(center, { widthPx, heightPx })) &&
          isPointInPolygon(center, polygon),
      );
    const style = {
      fontSize: FONT_SIZE_PX,
      fill: PALETTE.secondaryText,
      backingColor: PALETTE.surface,
    };
    return [{ itemId: room.id, lines, centers, style }];
  });
}

export function buildRoomLabelsScene(planItems: readonly PlanItem[], viewport: Viewport): Scene {
  return layOutLabels(listRoomLabels(planItems, viewport));
}
