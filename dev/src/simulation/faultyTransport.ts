import { syncResponseSchema } from '@levelmark/core';
import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Random } from './random';

const FAULT_PROBABILITY = 0.1;
const INTERLEAVE_PROBABILITY = 0.3;
const EVICTION_PROBABILITY = 0.3;

interface TransportOptions {
  random: Random;
  hasFaults: () => boolean;
  /** Runs other work while a response is in transit. */
  interleaveWork: () => Promise<void>;
  sendRequest?: AxiosAdapter;
}

/** The device then evicts the projects that it has not opened, as in a company with many newer ones. */
function clearRecentProjects(response: AxiosResponse): AxiosResponse {
  const body = syncResponseSchema.parse(JSON.parse(String(response.data)));
  return { ...response, data: JSON.stringify({ ...body, recentProjectIds: [] }) };
}

/** Loses requests and responses, delivers copies of requests late and out of order, and causes evictions. */
export function createFaultyTransport({
  random,
  hasFaults,
  interleaveWork,
  sendRequest = axios.getAdapter('http'),
}: TransportOptions): AxiosAdapter {
  const delayedRequests: InternalAxiosRequestConfig[] = [];
  const isFaultDue = (): boolean => random.pickBoolean(FAULT_PROBABILITY);
  return async (config) => {
    if (!hasFaults()) return sendRequest(config);
    const delayedRequest = random.pickBoolean(INTERLEAVE_PROBABILITY)
      ? delayedRequests.shift()
      : undefined;
    // A restored server refuses a late upload whose media record it lost.
    if (delayedRequest)
      await sendRequest({ ...delayedRequest, validateStatus: (status) => status < 500 });
    if (isFaultDue()) delayedRequests.push({ ...config, headers: config.headers.concat() });
    if (isFaultDue()) throw new AxiosError('The request was lost', AxiosError.ERR_NETWORK);
    const response = await sendRequest(config);
    if (random.pickBoolean(INTERLEAVE_PROBABILITY)) await interleaveWork();
    if (isFaultDue()) throw new AxiosError('The response was lost', AxiosError.ERR_NETWORK);
    const isEvictionDue = config.url === '/sync' && random.pickBoolean(EVICTION_PROBABILITY);
    return isEvictionDue ? clearRecentProjects(response) : response;
  };
}
