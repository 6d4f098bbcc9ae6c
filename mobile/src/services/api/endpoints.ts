import {
  type ChangeResult,
  type Coordinates,
  type RenderUnderlayResponse,
  renderUnderlayResponseSchema,
  type ShareResponse,
  shareResponseSchema,
  type SignInRequest,
  type SignInResponse,
  signInResponseSchema,
  type SiteConditionsResponse,
  siteConditionsResponseSchema,
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
  uploadMediaResponseSchema,
  type VersionedRecord,
} from '@levelmark/core';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { UnexpectedResponseError } from './requestErrors';

const FILE_TIMEOUT_MS = 10 * millisecondsInMinute;

// Records are not parsed, because parsing would strip the fields that a newer server added.
const syncEnvelopeSchema = syncResponseSchema.extend({
  results: z.custom<ChangeResult[]>(Array.isArray),
  records: z.custom<VersionedRecord[]>(Array.isArray),
});

function parseResponse<Body>(schema: z.ZodType<Body>, response: AxiosResponse<unknown>): Body {
  const result = schema.safeParse(response.data);
  if (!result.success)
    throw new UnexpectedResponseError('The response body does not match its schema', {
      cause: result.error,
    });
  return result.data;
}

export async function postSignIn(
  httpClient: AxiosInstance,
  request: SignInRequest,
): Promise<SignInResponse> {
  return parseResponse(signInResponseSchema, await httpClient.post('/auth/sign-in', request));
}

export async function postSignOut(httpClient: AxiosInstance): Promise<void> {
  await httpClient.post('/auth/sign-out', {});
}

export async function postSync(
  httpClient: AxiosInstance,
  request: SyncRequest,
): Promise<SyncResponse> {
  return parseResponse(syncEnvelopeSchema, await httpClient.post('/sync', request));
}

/** Returns the `remoteUrl` of the stored file. */
export async function postMedia(
  httpClient: AxiosInstance,
  mediaId: string,
  body: FormData,
): Promise<string> {
  const response = await httpClient.postForm('/media', body, {
    params: { mediaId },
    timeout: FILE_TIMEOUT_MS,
  });
  return parseResponse(uploadMediaResponseSchema, response).remoteUrl;
}

/** Returns the report's live link, or else a new one. */
export async function postShareLink(
  httpClient: AxiosInstance,
  reportId: string,
): Promise<ShareResponse> {
  return parseResponse(
    shareResponseSchema,
    await httpClient.post(`/reports/${reportId}/share`, {}),
  );
}

export async function deleteShareLink(httpClient: AxiosInstance, reportId: string): Promise<void> {
  await httpClient.delete(`/reports/${reportId}/share`);
}

export async function downloadFile(
  httpClient: AxiosInstance,
  path: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await httpClient.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    timeout: FILE_TIMEOUT_MS,
  });
  const contentType = response.headers['content-type'];
  if (typeof contentType !== 'string' || !/^(image\/|application\/pdf)/.test(contentType)) {
    throw new UnexpectedResponseError(`The content type of ${path} is neither an image nor a PDF`);
  }
  return new Uint8Array(response.data);
}

export async function getSiteConditions(
  httpClient: AxiosInstance,
  site: Coordinates,
): Promise<SiteConditionsResponse> {
  return parseResponse(
    siteConditionsResponseSchema,
    await httpClient.get('/site-conditions', { params: site }),
  );
}

export async function renderPdfPages(
  httpClient: AxiosInstance,
  body: FormData,
  { pageNumber, signal }: { pageNumber?: number; signal: AbortSignal },
): Promise<RenderUnderlayResponse> {
  const response = await httpClient.postForm('/underlays/render', body, {
    params: { pageNumber },
    signal,
    timeout: FILE_TIMEOUT_MS,
  });
  return parseResponse(renderUnderlayResponseSchema, response);
}
