import type { ApiConnection } from '@levelmark/mobile/services/api/httpClient';

import { startTestServer } from '../testing/startTestServer';
import { createMemoryApi } from './createMemoryApi';

interface Backend {
  connection: ApiConnection;
  close: () => Promise<void>;
}

/** Starts each implementation of the API that the contract suite runs against. */
export const BACKENDS: Record<string, () => Promise<Backend>> = {
  'in-memory API': () =>
    Promise.resolve({ connection: createMemoryApi().connection, close: () => Promise.resolve() }),
  'real server': async () => {
    const { url, close } = await startTestServer({ hasProjects: false });
    return { connection: { apiUrl: url }, close };
  },
};
