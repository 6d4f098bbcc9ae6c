import { difference } from 'es-toolkit';

import type { StartListening } from '../store';
import { type ConflictCopy, conflictCopySchema } from './syncState';

/** Each copy has its own key, so that two tabs never overwrite each other's. */
function getKeyPrefix(memberId = ''): string {
  return `levelmark/v1/conflicts/${memberId}/`;
}

export function loadConflictCopies(memberId: string): ConflictCopy[] {
  return Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(getKeyPrefix(memberId)))
    .map(([, json]) => conflictCopySchema.parse(JSON.parse(json)));
}

/** Only this browser receives the losing version of its conflicts, so it must survive a reload. */
export function addConflictStorageListener(startListening: StartListening): void {
  startListening({
    predicate: (_, { sync }, previous) =>
      sync.memberId === previous.sync.memberId &&
      sync.conflictCopies !== previous.sync.conflictCopies,
    effect: (_, api) => {
      const { memberId, conflictCopies } = api.getState().sync;
      const previousCopies = api.getOriginalState().sync.conflictCopies;
      for (const copy of difference(previousCopies, conflictCopies)) {
        localStorage.removeItem(getKeyPrefix(memberId) + copy.changeId);
      }
      for (const copy of difference(conflictCopies, previousCopies)) {
        localStorage.setItem(getKeyPrefix(memberId) + copy.changeId, JSON.stringify(copy));
      }
    },
  });
}
