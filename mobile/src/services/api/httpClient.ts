import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 60_000;

export interface ApiConnection {
  apiUrl: string;
  /** The transport of every request. Defaults to the platform's. */
  httpAdapter?: AxiosAdapter;
}

interface Credentials {
  token: string;
  /** Cancels every request of the client. */
  signal?: AbortSignal;
}

export function createHttpClient(
  { apiUrl, httpAdapter }: ApiConnection,
  credentials?: Credentials,
): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal: credentials?.signal,
    headers: credentials ? { Authorization: `Bearer ${credentials.token}` } : {},
  });
}
