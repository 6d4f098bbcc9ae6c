import type { Vertex } from '../records/plan';
import { listPolygonEdges } from './polygon';
import { getSegmentLength, type Segment } from './segment';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface Wall extends Segment<Vertex> {
  /** Made of the two vertex ids, so that it survives edits elsewhere and follow-ups. */
  wallKey: string;
  /** The wall's letter, such as `B`. */
  label: string;
  lengthM: number;
}

/** Formats a zero-based index as spreadsheet column letters: `A` to `Z`, then `AA`. */
export function formatIndexAsLetters(index: number): string {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  const prefix = prefixIndex < 0 ? '' : formatIndexAsLetters(prefixIndex);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

export function listWalls(outline: readonly Vertex[]): Wall[] {
  return listPolygonEdges(outline).map((edge, index) => ({
    ...edge,
    wallKey: `${edge.start.id}_${edge.end.id}`,
    label: formatIndexAsLetters(index),
    lengthM: getSegmentLength(edge),
  }));
}
