import { difference, isEqual, union, uniq } from 'es-toolkit';

import type { KeyValueStore } from '../adapters/storage';
import type { AccountState } from '../store/accountSlice';
import { checkpointSlice, type CheckpointState } from '../store/checkpointSlice';
import type { StoredState } from '../store/createReplicaStore';
import {
  listLocalWorkProjectIds,
  type Partition,
  type Partitions,
  PROJECT_PARTITION_NAME,
} from '../store/partitions';
import { openValueStorage } from './valueStorage';

const ACCOUNT_KEY = 'account';
const CHECKPOINT_KEY = 'checkpoint';
/** The ids of the projects whose content can hold local work, and is therefore read at launch. */
const LOCAL_WORK_KEY = 'localWork';
const INDEX_PREFIX = 'index/';
const CONTENT_PREFIX = 'content/';

/** One member's stored data. Calls must not overlap. */
export interface ReplicaStorage {
  readAccount: () => Promise<AccountState | undefined>;
  readState: () => Promise<Omit<StoredState, 'account'>>;
  readContent: (projectId: string) => Promise<Partitions>;
  listProjectIds: () => string[];
  /** Writes the values that changed, in an order that is safe to interrupt anywhere. */
  writeState: (state: StoredState) => Promise<void>;
}

function getContentPrefix(projectId: string): string {
  return `${CONTENT_PREFIX}${projectId}/`;
}

export async function openReplicaStorage(
  keyValueStore: KeyValueStore,
  memberId: string,
): Promise<ReplicaStorage> {
  const storage = await openValueStorage(keyValueStore, `levelmark/${memberId}/`);
  // The last object read or written for each key or prefix. Weak, so that unloaded content is released.
  const storedValues = new Map<string, WeakRef<object>>();
  let storedLocalWorkIds: string[] = [];
  let storedCheckpoint = checkpointSlice.getInitialState();

  async function readObject<Value extends object>(key: string): Promise<Value | undefined> {
    const value = await storage.readValue<Value>(key);
    if (value) storedValues.set(key, new WeakRef(value));
    return value;
  }

  async function writeIfChanged(key: string, value: object): Promise<void> {
    if (storedValues.get(key)?.deref() === value) return;
    await storage.writeValue(key, value);
    storedValues.set(key, new WeakRef(value));
  }

  async function readPartitions(prefix: string): Promise<Partitions> {
    const keys = storage.listKeys(prefix);
    const partitions = await Promise.all(keys.map((key) => readObject<Partition>(key)));
    return Object.fromEntries(
      keys.map((key, index) => [key.slice(prefix.length), Object.freeze(partitions[index] ?? {})]),
    );
  }

  async function writePartitions(prefix: string, partitions: Partitions): Promise<void> {
    if (storedValues.get(prefix)?.deref() === partitions) return;
    // Media records precede the pins and plans that refer to them.
    for (const name of union([PROJECT_PARTITION_NAME], Object.keys(partitions))) {
      if (partitions[name]) await writeIfChanged(prefix + name, partitions[name]);
    }
    for (const key of storage.listKeys(prefix)) {
      if (!partitions[key.slice(prefix.length)]) await storage.removeValue(key);
    }
    storedValues.set(prefix, new WeakRef(partitions));
  }

  async function writeLocalWorkIds(projectIds: string[]): Promise<void> {
    if (isEqual(projectIds, storedLocalWorkIds)) return;
    await storage.writeValue(LOCAL_WORK_KEY, projectIds);
    storedLocalWorkIds = projectIds;
  }

  async function writeCheckpoint(checkpoint: CheckpointState): Promise<void> {
    await writeIfChanged(CHECKPOINT_KEY, checkpoint);
    storedCheckpoint = checkpoint;
  }

  /** A cursor is removed before the content that it covers. */
  async function removeEvictedCursors({ downloads }: CheckpointState): Promise<void> {
    if (difference(Object.keys(storedCheckpoint.downloads), Object.keys(downloads)).length === 0)
      return;
    const retainedDownloads = Object.entries(storedCheckpoint.downloads).filter(
      ([projectId]) => projectId in downloads,
    );
    await writeCheckpoint({
      ...storedCheckpoint,
      downloads: Object.fromEntries(retainedDownloads),
    });
  }

  return {
    readAccount: () => readObject<AccountState>(ACCOUNT_KEY),
    readContent: (projectId) => readPartitions(getContentPrefix(projectId)),
    listProjectIds: () =>
      uniq(
        storage
          .listKeys(CONTENT_PREFIX)
          .map((key) => key.slice(CONTENT_PREFIX.length, key.lastIndexOf('/'))),
      ),

    async readState() {
      storedCheckpoint = (await readObject<CheckpointState>(CHECKPOINT_KEY)) ?? storedCheckpoint;
      storedLocalWorkIds = (await storage.readValue<string[]>(LOCAL_WORK_KEY)) ?? [];
      const content: Record<string, Partitions> = {};
      for (const projectId of storedLocalWorkIds)
        content[projectId] = await readPartitions(getContentPrefix(projectId));
      return {
        checkpoint: storedCheckpoint,
        records: { index: await readPartitions(INDEX_PREFIX), content },
      };
    },

    async writeState({ account, records, checkpoint }) {
      const localWorkIds = listLocalWorkProjectIds(records.content);
      await writeIfChanged(ACCOUNT_KEY, account);
      await removeEvictedCursors(checkpoint);
      await writeLocalWorkIds(union(storedLocalWorkIds, localWorkIds));
      await writePartitions(INDEX_PREFIX, records.index);
      for (const [projectId, partitions] of Object.entries(records.content))
        await writePartitions(getContentPrefix(projectId), partitions);
      await writeLocalWorkIds(localWorkIds);
      await writeCheckpoint(checkpoint);
    },
  };
}
