import { ACCESS_REMOVED_MESSAGE } from '@levelmark/core';
import { createApi, fetchBaseQuery, type FetchBaseQueryError } from '@reduxjs/toolkit/query/react';

import { endSession } from '../sessionSlice';
import type { AppThunk } from '../store';
import { getErrorMessage, hasErrorCode } from './requestErrors';

const REQUEST_TIMEOUT_MS = 30_000;
export const FILE_REQUEST_TIMEOUT_MS = 300_000;

const fetchFromServer = fetchBaseQuery({ baseUrl: '/', timeout: REQUEST_TIMEOUT_MS });

const fetchWithSession: typeof fetchFromServer = async (request, api, options) => {
  const result = await fetchFromServer(request, api, options);
  if (hasErrorCode(result.error, 'unauthenticated')) api.dispatch(endSession());
  if (hasErrorCode(result.error, 'member_inactive')) {
    api.dispatch(endSession(ACCESS_REMOVED_MESSAGE));
  }
  return result;
};

/** The session is an HttpOnly cookie, so no request carries a token. */
export const baseApi = createApi({
  baseQuery: fetchWithSession,
  tagTypes: ['Company', 'Members', 'ProjectTable', 'Project'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export function createFileForm(file: Blob): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}

/** Converts the outcome of a sequence of requests to the result of a `queryFn`. */
export async function settleQuery<Data>(
  dispatch: (thunk: AppThunk<Promise<Data>>) => Promise<Data>,
  thunk: AppThunk<Promise<Data>>,
): Promise<{ data: Data } | { error: FetchBaseQueryError }> {
  try {
    return { data: await dispatch(thunk) };
  } catch (error) {
    const message = getErrorMessage(error);
    return { error: { status: 'CUSTOM_ERROR', error: message, data: { code: 'failed', message } } };
  }
}
