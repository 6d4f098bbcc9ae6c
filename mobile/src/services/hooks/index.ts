export type { MediaService } from '../media/mediaService';
export type { ProjectSyncState } from '../store/entry';
export type { ProjectSummary } from '../store/projectSelectors';
export type { SyncStatus } from '../store/syncSelectors';
export * from './mediaHooks';
export * from './projectHooks';
export * from './sessionHooks';
export * from './siteHooks';
export * from './syncHooks';
