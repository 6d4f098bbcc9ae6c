import { compact, maxBy, uniq } from 'es-toolkit';

import { LIMITS } from '../api/limits';
import { getBounds, getBoundsCenter } from '../geometry/bounds';
import { interpolatePoint, rotatePoint, subtractPoints } from '../geometry/point';
import { getPolygonArea, isSimplePolygon, listPolygonEdges } from '../geometry/polygon';
import { areSegmentsIntersecting, type Segment } from '../geometry/segment';
import { createSegmentSearch, type SegmentSearch } from '../geometry/segmentSearch';
import type { Point } from '../records/fields';
import { findDominantAngleDeg } from './alignScan';
import { cleanPolygon, snapVertexToWalls, WALL_SNAP_RADIUS_M } from './cleanPolygon';
import { type CapturedRoom, roomScanSchema } from './roomScan';

// In real exports, true corners lay within 0.81 m of a wall, and false ones from 1.8 m away.
const MAX_CORNER_GAP_M = 1;
const MAX_CORNER_OVERHANG_M = 0.3;

const ROOM_LABELS = new Map([
  ['bathroom', 'Bath'],
  ['bedroom', 'Bedroom'],
  ['diningRoom', 'Dining'],
  ['kitchen', 'Kitchen'],
  ['livingRoom', 'Living'],
]);

/** In metres, with the top left of the outline's bounding box at the origin. */
export interface ScannedPlan {
  /** A simple polygon, or empty when the scan has no usable floor. */
  outline: Point[];
  rooms: { label: string; points: Point[] }[];
  doors: Segment[];
  /** The walls as captured, which show where an incomplete outline is wrong. */
  walls: Segment[];
  /** False when `outline` does not follow `walls`, or leaves a floor out. */
  isComplete: boolean;
}

function findLargestFloor({ floors }: CapturedRoom): Point[] {
  return (
    maxBy(
      floors.filter((floor) => floor.length >= 3),
      getPolygonArea,
    ) ?? []
  );
}

function getRoomLabel({ sections }: CapturedRoom): string {
  return uniq(compact(sections.map(({ label }) => ROOM_LABELS.get(label)))).join(' / ');
}

/** When RoomPlan cannot close the walls, its floor is their bounding rectangle, with false corners. */
function hasFalseCorner(
  outline: readonly Point[],
  walls: readonly Segment[],
  findWallsNear: SegmentSearch,
): boolean {
  const center = getBoundsCenter(getBounds(outline));
  return outline.some((corner) => {
    if (findWallsNear(corner, MAX_CORNER_OVERHANG_M).length > 0) return false;
    if (findWallsNear(corner, MAX_CORNER_GAP_M).length === 0) return true;
    if (outline.length !== 4) return false;
    return walls.some((wall) => areSegmentsIntersecting(wall, { start: corner, end: center }));
  });
}

function createAlignment(floor: Point[], walls: Segment[]): (point: Point) => Point {
  const angleDeg = -findDominantAngleDeg(walls);
  const { minX, minY } = getBounds(floor.map((point) => rotatePoint(point, angleDeg)));
  return (point) => subtractPoints(rotatePoint(point, angleDeg), { x: minX, y: minY });
}

/** Converts parsed RoomPlan JSON. Throws a `ZodError` when `json` has another format. */
export function convertScanToPlan(json: unknown): ScannedPlan {
  const scan = roomScanSchema.parse(json);
  const floor = findLargestFloor(scan);
  const alignPoint = createAlignment(floor, scan.walls);
  const alignSegment = ({ start, end }: Segment): Segment => ({
    start: alignPoint(start),
    end: alignPoint(end),
  });

  const walls = scan.walls.map(alignSegment);
  const outline = cleanPolygon(floor.map(alignPoint));
  if (outline.length > LIMITS.verticesPerOutline || !isSimplePolygon(outline)) {
    return { outline: [], rooms: [], doors: [], walls, isComplete: false };
  }

  const findWallsNear = createSegmentSearch(walls);
  const snapVertex = (vertex: Point): Point => snapVertexToWalls(vertex, findWallsNear);
  const rooms = (scan.rooms ?? [scan])
    .map((room) => ({
      label: getRoomLabel(room),
      points: cleanPolygon(findLargestFloor(room).map(alignPoint).map(snapVertex)),
    }))
    .filter(({ points }) => points.length <= LIMITS.pointsPerPlanItem && isSimplePolygon(points));

  // A door in a partition that no room follows would be drawn without its wall.
  const edges = [outline, ...rooms.map(({ points }) => points)].flatMap(listPolygonEdges);
  const findEdgesNear = createSegmentSearch(edges);
  const doors = scan.doors.map(alignSegment).filter(({ start, end }) => {
    const center = interpolatePoint(start, end, 0.5);
    return findEdgesNear(center, WALL_SNAP_RADIUS_M).length > 0;
  });

  const isComplete = scan.floors.length === 1 && !hasFalseCorner(outline, walls, findWallsNear);
  return { outline, rooms, doors, walls, isComplete };
}
