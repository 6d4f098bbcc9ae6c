import type { AxiosInstance } from 'axios';

import { type ApiConnection, createHttpClient } from './api/httpClient';
import { createId } from './createId';
import { createSessionManager, type SessionManager } from './session/sessionManager';
import type { ServiceAdapters } from './sync/syncContext';

export interface AppServices {
  apiUrl: string;
  httpClient: AxiosInstance;
  sessionManager: SessionManager;
}

export function createAppServices(
  options: ApiConnection & { adapters: ServiceAdapters },
): AppServices {
  return {
    apiUrl: options.apiUrl,
    httpClient: createHttpClient(options),
    sessionManager: createSessionManager({ ...options, createId, getNowMs: () => Date.now() }),
  };
}
