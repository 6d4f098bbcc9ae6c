import { difference, noop, once, union } from 'es-toolkit';

import type { Adapters } from '../adapters/types';
import { UserFacingError } from '../api/requestErrors';
import { createTaskQueue } from '../createTaskQueue';
import { reportError } from '../reportError';
import type { AccountState } from '../store/accountSlice';
import { activityActions } from '../store/activitySlice';
import { createReplicaStore, type ReplicaStore } from '../store/createReplicaStore';
import { listLocalWorkProjectIds } from '../store/partitions';
import { recordActions } from '../store/recordsSlice';
import { openReplicaStorage, type ReplicaStorage } from './replicaStorage';

export const WRITE_FAILURE_MESSAGE =
  'Your latest changes are not saved on this device. Free up some storage and keep the app open.';

/** One member's copy of the company's data: a Redux store that is written to storage as it changes. */
export interface Replica {
  store: ReplicaStore;
  /** Resolves once the current state is stored. */
  flushWrites: () => Promise<void>;
  loadContent: (projectId: string) => Promise<void>;
  /** Keeps a project's content from being unloaded until the returned function is called. */
  retainContent: (projectId: string) => () => void;
  /** Runs `operation` while the content of `projectIds` is loaded. */
  withContent: <Result>(
    projectIds: readonly string[],
    operation: () => Result | Promise<Result>,
  ) => Promise<Result>;
  /** Stores the state, and frees the content that is neither retained nor holds local work. */
  unloadIdleContent: () => Promise<void>;
  /** The projects that have content in storage or in memory. */
  listProjectIds: () => string[];
}

type ReplicaAdapters = Pick<Adapters, 'keyValueStore' | 'crashReporter'>;

function subscribeToStoredState(store: ReplicaStore, listener: () => void): void {
  let previous = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const hasChanged =
      state.records !== previous.records ||
      state.checkpoint !== previous.checkpoint ||
      state.account !== previous.account;
    previous = state;
    if (hasChanged) listener();
  });
}

function createReplica(
  store: ReplicaStore,
  storage: ReplicaStorage,
  { crashReporter }: ReplicaAdapters,
): Replica {
  const enqueueTask = createTaskQueue();
  const retainCounts = new Map<string, number>();
  let writtenState: unknown;

  async function writeCurrentState(): Promise<void> {
    const state = store.getState();
    if (state === writtenState) return;
    try {
      await storage.writeState(state);
    } catch (error) {
      if (!state.activity.hasWriteFailure) reportError(crashReporter, 'writeState', error);
      store.dispatch(activityActions.setHasWriteFailure(true));
      throw new UserFacingError(WRITE_FAILURE_MESSAGE, { cause: error });
    }
    writtenState = state;
    if (state.activity.hasWriteFailure) store.dispatch(activityActions.setHasWriteFailure(false));
  }

  function isLoaded(projectId: string): boolean {
    return projectId in store.getState().records.content;
  }

  async function loadContent(projectId: string): Promise<void> {
    if (isLoaded(projectId)) return;
    await enqueueTask(async () => {
      if (isLoaded(projectId)) return;
      store.dispatch(
        recordActions.addLoadedContent({
          projectId,
          partitions: await storage.readContent(projectId),
        }),
      );
    });
  }

  function retainContent(projectId: string): () => void {
    retainCounts.set(projectId, (retainCounts.get(projectId) ?? 0) + 1);
    return once(() => {
      retainCounts.set(projectId, (retainCounts.get(projectId) ?? 0) - 1);
    });
  }

  async function unloadIdleContent(): Promise<void> {
    const writtenContent = store.getState().records.content;
    await writeCurrentState();
    const { content } = store.getState().records;
    const idleProjectIds = difference(
      Object.keys(content),
      listLocalWorkProjectIds(content),
    ).filter(
      (projectId) =>
        !retainCounts.get(projectId) && content[projectId] === writtenContent[projectId],
    );
    if (idleProjectIds.length > 0) store.dispatch(recordActions.unloadContent(idleProjectIds));
  }

  // A failure is shown through `hasWriteFailure`, and the next change or sync writes again.
  subscribeToStoredState(store, () => void enqueueTask(writeCurrentState).catch(noop));

  return {
    store,
    loadContent,
    retainContent,
    flushWrites: () => enqueueTask(writeCurrentState),
    unloadIdleContent: () => enqueueTask(unloadIdleContent),
    listProjectIds: () =>
      union(storage.listProjectIds(), Object.keys(store.getState().records.content)),
    async withContent(projectIds, operation) {
      const releases = projectIds.map(retainContent);
      try {
        await Promise.all(projectIds.map(loadContent));
        return await operation();
      } finally {
        for (const release of releases) release();
      }
    },
  };
}

/** Resolves to undefined when the member has no stored data and no `initialAccount` is given. */
export async function openReplica(
  adapters: ReplicaAdapters,
  memberId: string,
  initialAccount?: AccountState,
): Promise<Replica | undefined> {
  const storage = await openReplicaStorage(adapters.keyValueStore, memberId);
  const account = (await storage.readAccount()) ?? initialAccount;
  if (!account) return undefined;
  return createReplica(
    createReplicaStore({ ...(await storage.readState()), account }),
    storage,
    adapters,
  );
}
