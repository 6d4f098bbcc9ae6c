import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Random } from './random';

const FAULT_PROBABILITY = 0.1;
const INTERLEAVE_PROBABILITY = 0.3;

interface TransportOptions {
  random: Random;
  hasFaults: () => boolean;
  /** Runs other work while a response is in transit. */
  interleaveWork: () => Promise<void>;
  sendRequest?: AxiosAdapter;
}

/** Loses requests and responses, and delivers copies of requests late and out of order. */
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
    if (delayedRequest) await sendRequest(delayedRequest);
    if (isFaultDue()) delayedRequests.push({ ...config, headers: config.headers.concat() });
    if (isFaultDue()) throw new AxiosError('The request was lost', AxiosError.ERR_NETWORK);
    const response = await sendRequest(config);
    if (random.pickBoolean(INTERLEAVE_PROBABILITY)) await interleaveWork();
    if (isFaultDue()) throw new AxiosError('The response was lost', AxiosError.ERR_NETWORK);
    return response;
  };
}
