import { expandBounds, getBounds } from '../geometry/bounds';
import { interpolatePoint } from '../geometry/point';
import { listWalls, type Wall } from '../geometry/walls';
import { findNearestWall } from '../plan/snapping';
import type { SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import type { Vertex } from '../records/plan';
import { createLabel, removeOverlappingLabels } from '../scene/labels';
import type { Scene } from '../scene/primitives';
import { convertToScreen, type Viewport } from '../scene/viewport';
import { PALETTE } from '../theme/palette';
import { createWallStroke } from './wallLocationScene';

const BADGE_RADIUS_PX = 12;

function buildWallBadge(label: string, center: Point, hasProfile: boolean): Scene {
  return [
    {
      type: 'circle',
      cx: center.x,
      cy: center.y,
      r: BADGE_RADIUS_PX,
      fill: hasProfile ? PALETTE.brand : PALETTE.surface,
      stroke: PALETTE.brand,
      strokeWidth: 1.5,
    },
    ...createLabel(label, center, {
      fontSize: 12,
      fontWeight: 700,
      fill: hasProfile ? PALETTE.surface : PALETTE.brand,
    }),
  ];
}

/** Draws the letter of each unselected wall, the longest first, and emphasises those that have a profile. */
export function buildWallPickerScene(
  content: SurveyContent,
  viewport: Viewport,
  selectedWall?: Wall,
): Scene {
  const profiledWallKeys = new Set(content.wallProfiles.map(({ wallKey }) => wallKey));
  const walls = listWalls(content.plan.outline)
    .filter(({ wallKey }) => wallKey !== selectedWall?.wallKey)
    .sort((first, second) => second.lengthM - first.lengthM);
  const badges = walls.map((wall) => {
    const center = convertToScreen(interpolatePoint(wall.start, wall.end, 0.5), viewport);
    return { wall, center, bounds: expandBounds(getBounds([center]), BADGE_RADIUS_PX) };
  });
  return [
    ...walls
      .filter(({ wallKey }) => profiledWallKeys.has(wallKey))
      .map((wall) => createWallStroke(wall, viewport, PALETTE.brand)),
    ...removeOverlappingLabels(badges).flatMap(({ wall, center }) =>
      buildWallBadge(wall.label, center, profiledWallKeys.has(wall.wallKey)),
    ),
  ];
}

export function findWallNear(
  point: Point,
  outline: readonly Vertex[],
  radiusM: number,
): Wall | undefined {
  return findNearestWall(point, listWalls(outline), radiusM);
}
