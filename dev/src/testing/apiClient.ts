import { randomUUID } from 'node:crypto';

import {
  type Change,
  type ChangeResult,
  type PullCursors,
  type SignInRequest,
  type SignInResponse,
  signInResponseSchema,
  type SyncedRecord,
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from '@levelmark/core';

/** A signed-in HTTP client for tests and benchmarks. */
export interface ApiClient extends SignInResponse {
  request(method: string, path: string, body?: object): Promise<Response>;
  /** Pulls nothing unless `request` has cursors. Throws on an error response. */
  sync(request?: Partial<SyncRequest>): Promise<SyncResponse>;
  /** Pushes `records` as changes on `baseVersion`, by default as new records. */
  push(records: readonly unknown[], baseVersion?: number): Promise<ChangeResult[]>;
  upload(mediaId: string, bytes: Uint8Array): Promise<Response>;
}

export const EMPTY_SYNC_REQUEST: SyncRequest = {
  databaseEpoch: null,
  changes: [],
  indexCursor: null,
  projectCursors: {},
  companyVersion: 0,
};

export function createChange(record: unknown, baseVersion = 0): Change {
  return { changeId: randomUUID(), baseVersion, record };
}

export function createFileForm(bytes: Uint8Array): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)]), 'upload');
  return form;
}

/** Sends `body` as multipart if it is `FormData`, and otherwise as JSON. */
export function sendRequest(
  method: string,
  url: string,
  body?: object,
  headers: Record<string, string> = {},
): Promise<Response> {
  if (body === undefined || body instanceof FormData) return fetch(url, { method, headers, body });
  const jsonHeaders = { ...headers, 'content-type': 'application/json' };
  return fetch(url, { method, headers: jsonHeaders, body: JSON.stringify(body) });
}

export async function readSuccessBody(response: Response): Promise<unknown> {
  if (response.ok) return response.json();
  throw new Error(`${response.url} responded ${response.status}: ${await response.text()}`);
}

export function createApiClient(url: string, session: SignInResponse): ApiClient {
  const headers = { authorization: `Bearer ${session.token}` };
  const client: ApiClient = {
    ...session,
    request: (method, path, body) => sendRequest(method, url + path, body, headers),
    sync: async (request) => {
      const response = await client.request('POST', '/sync', { ...EMPTY_SYNC_REQUEST, ...request });
      return syncResponseSchema.parse(await readSuccessBody(response));
    },
    push: async (records, baseVersion) => {
      const changes = records.map((record) => createChange(record, baseVersion));
      return (await client.sync({ changes })).results;
    },
    upload: (mediaId, bytes) =>
      client.request('POST', `/media?mediaId=${mediaId}`, createFileForm(bytes)),
  };
  return client;
}

export async function signIn(url: string, account: SignInRequest): Promise<ApiClient> {
  const response = await sendRequest('POST', `${url}/auth/sign-in`, account);
  return createApiClient(url, signInResponseSchema.parse(await readSuccessBody(response)));
}

/** Returns the JSON body of a response of any status. */
export async function readJson(pendingResponse: Promise<Response>): Promise<unknown> {
  return (await pendingResponse).json();
}

export async function readBytes(pendingResponse: Promise<Response>): Promise<Buffer> {
  return Buffer.from(await (await pendingResponse).arrayBuffer());
}

/** Pulls every page after `cursors`. */
export async function pullAllRecords(
  client: ApiClient,
  cursors: Partial<PullCursors>,
): Promise<SyncedRecord[]> {
  const { records, hasMore, indexCursor, projectCursors } = await client.sync(cursors);
  const laterRecords = hasMore ? await pullAllRecords(client, { indexCursor, projectCursors }) : [];
  return [...records.map(({ record }) => record), ...laterRecords];
}

export function pullProjectContent(client: ApiClient, projectId: string): Promise<SyncedRecord[]> {
  return pullAllRecords(client, { projectCursors: { [projectId]: 0 } });
}
