import { groupBy, minBy, sortBy } from 'es-toolkit';

import { getDistance } from '../geometry/point';
import type { Point } from '../records/fields';
import type { SurveyNode } from './surveyNodes';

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
  const route: SurveyNode[] = [];
  let remainingRooms = Object.values(groupBy(nodes, getRoomKey)).map(listSerpentineOrders);
  while (remainingRooms.length > 0) {
    const position = route.at(-1) ?? start;
    const nearestOrder =
      minBy(remainingRooms.flat(), ([first]) => getDistance(first ?? position, position)) ?? [];
    route.push(...nearestOrder);
    remainingRooms = remainingRooms.filter((orders) => !orders.includes(nearestOrder));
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
