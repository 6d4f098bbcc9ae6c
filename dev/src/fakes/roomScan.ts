import {
  getDirection,
  getSegmentLength,
  interpolatePoint,
  listPolygonEdges,
  type Point,
  type Segment,
} from '@levelmark/core';

const WALL_HEIGHT_M = 2.4;
// Maps a floor's local x and y to world x and z.
const FLOOR_TRANSFORM = [1, 0, 0, 0, 0, 0, 1, 0, 0, -1, 0, 0, 0, 0, 0, 1];

interface Surface {
  transform: number[];
  dimensions: number[];
  polygonCorners: number[][];
}

export interface RoomScanJson {
  floors: Surface[];
  walls: Surface[];
  doors: Surface[];
  sections: { label: string }[];
  rooms?: RoomScanJson[];
}

export interface RoomLayout {
  floor: Point[];
  /** Defaults to the edges of `floor`. */
  walls?: Segment[];
  doors?: Segment[];
  sectionLabels?: string[];
  rooms?: RoomLayout[];
}

function buildUprightSurface(segment: Segment): Surface {
  const { x, y: z } = getDirection(segment.start, segment.end);
  const center = interpolatePoint(segment.start, segment.end, 0.5);
  return {
    transform: [x, 0, z, 0, 0, 1, 0, 0, -z, 0, x, 0, center.x, WALL_HEIGHT_M / 2, center.y, 1],
    dimensions: [getSegmentLength(segment), WALL_HEIGHT_M, 0],
    polygonCorners: [],
  };
}

export function buildRectangle(x: number, y: number, widthM: number, heightM: number): Point[] {
  return [
    { x, y },
    { x: x + widthM, y },
    { x: x + widthM, y: y + heightM },
    { x, y: y + heightM },
  ];
}

/** Builds the JSON that RoomPlan exports for `layout`. */
export function buildRoomScan(layout: RoomLayout): RoomScanJson {
  const { floor, walls = listPolygonEdges(floor), doors = [], sectionLabels = [] } = layout;
  const polygonCorners = floor.map(({ x, y }) => [x, y, 0]);
  return {
    floors: [{ transform: FLOOR_TRANSFORM, dimensions: [0, 0, 0], polygonCorners }],
    walls: walls.map(buildUprightSurface),
    doors: doors.map(buildUprightSurface),
    sections: sectionLabels.map((label) => ({ label })),
    rooms: layout.rooms?.map(buildRoomScan),
  };
}
