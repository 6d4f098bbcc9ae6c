import { groupBy, sortBy } from 'es-toolkit';

import { findNearestPoint } from '../geometry/point';
import type { Point } from '../records/fields';
import { createRadiusSearch } from './radiusSearch';
import type { SurveyNode } from './surveyNodes';

/** Usually reaches the next room. The search widens until it finds one. */
const INITIAL_SEARCH_RADIUS_M = 4;

/** A corner of a room, with the order of the room's nodes from there. */
interface Entrance extends Point {
  roomKey: string;
  order: SurveyNode[];
}

function getRoomKey({ room }: SurveyNode): string {
  return room?.id ?? '';
}

/** Lists the four back-and-forth orders of `nodes`, one from each corner. */
function listSerpentineOrders(nodes: readonly SurveyNode[]): SurveyNode[][] {
  const rows = sortBy(Object.values(groupBy(sortBy(nodes, ['x']), ({ gridY }) => gridY)), [
    ([first]) => first?.gridY,
  ]);
  return [rows, [...rows].reverse()].flatMap((orderedRows) =>
    [0, 1].map((parity) =>
      orderedRows.flatMap((row, index) => (index % 2 === parity ? row : [...row].reverse())),
    ),
  );
}

/** Orders `nodes` room by room, entering each time the room corner that is nearest. */
export function buildRoute(nodes: readonly SurveyNode[], start: Point): SurveyNode[] {
  const rooms = Object.values(groupBy(nodes, getRoomKey));
  const entrances = rooms
    .flatMap(listSerpentineOrders)
    .flatMap((order) =>
      order[0] ? { x: order[0].x, y: order[0].y, roomKey: getRoomKey(order[0]), order } : [],
    );
  const findEntrancesNear = createRadiusSearch(entrances);
  const visitedRoomKeys = new Set<string>();
  const findNextEntrance = (position: Point, radiusM: number): Entrance => {
    const candidates = findEntrancesNear(position, radiusM).filter(
      ({ roomKey }) => !visitedRoomKeys.has(roomKey),
    );
    return findNearestPoint(candidates, position) ?? findNextEntrance(position, 2 * radiusM);
  };

  const route: SurveyNode[] = [];
  while (visitedRoomKeys.size < rooms.length) {
    const { roomKey, order } = findNextEntrance(route.at(-1) ?? start, INITIAL_SEARCH_RADIUS_M);
    visitedRoomKeys.add(roomKey);
    route.push(...order);
  }
  return route;
}

/**
 * Finds the node after `current` that is not in `visitedNodeIds`, finishing the room of `current`
 * first. A follow-up offers a node that it does not propose only when the user taps it.
 */
export function findNextNode(
  route: readonly SurveyNode[],
  current: SurveyNode | undefined,
  visitedNodeIds: ReadonlySet<string>,
): SurveyNode | undefined {
  const currentIndex = route.findIndex(({ nodeId }) => nodeId === current?.nodeId);
  const candidates = [
    ...route.slice(currentIndex + 1),
    ...route.slice(0, Math.max(currentIndex, 0)),
  ].filter(({ nodeId, isProposed }) => isProposed && !visitedNodeIds.has(nodeId));
  return (
    candidates.find((node) => current && getRoomKey(node) === getRoomKey(current)) ?? candidates[0]
  );
}
