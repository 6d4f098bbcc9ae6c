import type { CreateId } from '@levelmark/core';
import type { AxiosInstance } from 'axios';

import type { Adapters } from '../adapters/types';
import type { Replica } from '../storage/replica';

export type ServiceAdapters = Pick<
  Adapters,
  | 'keyValueStore'
  | 'secureStore'
  | 'networkMonitor'
  | 'foregroundMonitor'
  | 'fileSystem'
  | 'imageProcessor'
  | 'crashReporter'
>;

/** The dependencies of one signed-in member's sync and media code. */
export interface SyncContext {
  adapters: ServiceAdapters;
  httpClient: AxiosInstance;
  replica: Replica;
  getNowMs: () => number;
  createId: CreateId;
}
