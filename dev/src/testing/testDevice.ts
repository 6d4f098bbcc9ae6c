import { randomUUID } from 'node:crypto';

import type { Media, ProjectContent, SignInRequest, Survey, SyncedRecord } from '@levelmark/core';
import type { ApiConnection } from '@levelmark/mobile/services/api/httpClient';
import type { MemberSession } from '@levelmark/mobile/services/session/memberSession';
import {
  createSessionManager,
  type SessionManager,
} from '@levelmark/mobile/services/session/sessionManager';
import { checkpointActions } from '@levelmark/mobile/services/store/checkpointSlice';
import { createContentSelector } from '@levelmark/mobile/services/store/contentSelectors';
import type { ReplicaState } from '@levelmark/mobile/services/store/createReplicaStore';
import type { ProjectSyncState } from '@levelmark/mobile/services/store/entry';
import { selectProjectSyncStates } from '@levelmark/mobile/services/store/syncSelectors';

import { createMemoryAdapters, type MemoryAdapters } from '../fakes/createMemoryAdapters';
import { buildPhotoPin } from './syncRecords';

/** The app's services without its screens. It syncs only when told to, unless its scheduler is started. */
export interface TestDevice {
  adapters: MemoryAdapters;
  sessionManager: SessionManager;
  getSession: () => MemberSession;
  getState: () => ReplicaState;
  getSyncState: (projectId: string) => ProjectSyncState;
  saveRecords: (...parameters: Parameters<MemberSession['saveRecords']>) => Promise<void>;
  savePhoto: (survey: Survey, bytes: Uint8Array) => Promise<Media>;
  /** Syncs records and files, and rejects on the first failure. */
  syncAll: () => Promise<void>;
  /** Saves `records` and syncs. */
  pushRecords: (records: readonly SyncedRecord[]) => Promise<void>;
  openProject: (projectId: string) => Promise<ProjectContent | undefined>;
  relaunchApp: () => Promise<void>;
}

interface TestDeviceOptions extends ApiConnection {
  /** Without it, the session stored in `adapters` is restored. */
  account?: SignInRequest;
  adapters?: MemoryAdapters;
  getNowMs?: () => number;
}

export async function createTestDevice({
  account,
  adapters = createMemoryAdapters(),
  getNowMs = () => Date.now(),
  ...connection
}: TestDeviceOptions): Promise<TestDevice> {
  const environment = { ...connection, adapters, getNowMs, createId: () => randomUUID() };
  const device: TestDevice = {
    adapters,
    sessionManager: createSessionManager(environment),
    getSession() {
      const state = device.sessionManager.getState();
      if (state.status !== 'signedIn')
        throw new Error(`Expected the status signedIn, received ${state.status}`);
      return state.session;
    },
    getState: () => device.getSession().replica.store.getState(),
    getSyncState: (projectId) => selectProjectSyncStates(device.getState())[projectId] ?? 'synced',
    async saveRecords(edit, options) {
      const { replica, saveRecords } = device.getSession();
      await replica.withContent([...new Set(edit.map(({ projectId }) => projectId))], () =>
        saveRecords(edit, options),
      );
      await replica.flushWrites();
    },
    async savePhoto(survey, bytes) {
      const sourceUri = await adapters.fileSystem.writeTemporaryFile(
        'photo.jpg',
        new Uint8Array(bytes),
      );
      const media = await device
        .getSession()
        .mediaService.importImage(survey.projectId, 'photo', sourceUri);
      await device.saveRecords([media, buildPhotoPin(survey, randomUUID(), [media.id])]);
      return media;
    },
    async syncAll() {
      const { engine, replica } = device.getSession();
      await engine.syncRecords();
      await engine.uploadFiles();
      await engine.downloadFiles();
      await replica.flushWrites();
    },
    async pushRecords(records) {
      await device.saveRecords(records);
      await device.syncAll();
    },
    openProject(projectId) {
      const { store, withContent } = device.getSession().replica;
      store.dispatch(checkpointActions.markProjectOpened(projectId));
      return withContent([projectId], () => createContentSelector(projectId)(store.getState()));
    },
    async relaunchApp() {
      device.sessionManager = createSessionManager(environment);
      await device.sessionManager.restoreSession();
    },
  };
  await (account ? device.sessionManager.signIn(account) : device.sessionManager.restoreSession());
  return device;
}
