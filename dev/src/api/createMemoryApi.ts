import { randomUUID } from 'node:crypto';

import { ApiError, type Company, type ErrorCode, type SyncedRecord } from '@levelmark/core';
import type { ApiConnection } from '@levelmark/mobile/services/api/httpClient';
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { cloneDeep, delay } from 'es-toolkit';
import { z } from 'zod';

import { SEED_COMPANIES, SEED_IDS, SEED_MEMBERS } from '../seed/companies';
import { SAMPLE_COMPANY_DATA } from '../seed/sampleCompany';
import { createMemoryCompany, type MemoryCompany, pushChanges } from './memoryCompany';
import {
  createJsonResponse,
  type MemoryDatabase,
  type MemoryRequest,
  type MemoryResponse,
  routeRequest,
  storeFile,
} from './memoryRoutes';

// No socket is opened: `httpAdapter` answers every request.
const API_URL = 'https://levelmark.test';

interface Switches {
  /** Slow: delays each response. */
  delayMs: number;
  /** Unreachable: each request fails without a response. */
  isUnreachable: boolean;
  /** Refusing: answers with the error `code` on `path`, or on every path. */
  refusal?: { code: ErrorCode; path?: string };
}

export interface MemoryApi {
  connection: Required<ApiConnection>;
  switches: Switches;
  /** Each received request, such as `POST /sync`. */
  requestLog: string[];
  /** Stores records in the seeded company, as edits by its office member on their current versions. */
  insertRecords: (records: readonly SyncedRecord[]) => void;
  insertFile: (mediaId: string, bytes: Uint8Array) => void;
  listRecords: () => SyncedRecord[];
  setMemberActive: (memberId: string, active: boolean) => void;
  /** Returns a function that restores the present data under a new database epoch. */
  createBackup: () => () => void;
}

function seedCompany(company: Company): MemoryCompany {
  const members = SEED_MEMBERS.filter(({ companyId }) => companyId === company.id).map(
    ({ password, ...member }) => member,
  );
  const { symbols, equipment } =
    company.id === SEED_IDS.company ? SAMPLE_COMPANY_DATA : { symbols: [], equipment: [] };
  return createMemoryCompany({
    company: { ...company, logoUrl: undefined },
    members,
    symbols,
    equipment,
  });
}

function convertRequest(config: InternalAxiosRequestConfig<unknown>): MemoryRequest {
  const query = new URLSearchParams(
    z.record(z.string(), z.coerce.string()).parse(config.params ?? {}),
  );
  const url = new URL(config.url ?? '', API_URL);
  for (const [name, value] of query) url.searchParams.set(name, value);
  const token = z.string().catch('').parse(config.headers.Authorization).replace('Bearer ', '');
  return {
    method: config.method?.toUpperCase() ?? 'GET',
    url,
    token,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

function convertError(error: unknown): MemoryResponse {
  if (error instanceof z.ZodError)
    return convertError(new ApiError('invalid_request', 'The request is not valid.'));
  if (error instanceof ApiError)
    return createJsonResponse({ code: error.code, message: error.message }, error.statusCode);
  throw error;
}

/** The API that the app calls, in memory, with the test logins and no projects. */
export function createMemoryApi(): MemoryApi {
  const database: MemoryDatabase = {
    epoch: randomUUID(),
    companies: SEED_COMPANIES.map(seedCompany),
    memberIdsByToken: new Map(),
  };
  const switches: Switches = { delayMs: 0, isUnreachable: false };
  const requestLog: string[] = [];

  function getSeededCompany(): MemoryCompany {
    const company = database.companies.find(({ data }) => data.company.id === SEED_IDS.company);
    if (!company) throw new Error(`No company has the id ${SEED_IDS.company}`);
    return company;
  }

  async function handleRequest(request: MemoryRequest): Promise<MemoryResponse> {
    const { pathname } = request.url;
    const { refusal } = switches;
    requestLog.push(`${request.method} ${pathname}`);
    if (refusal && (refusal.path ?? pathname) === pathname)
      throw new ApiError(refusal.code, 'The server refused the request.');
    return routeRequest(database, request);
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    if (switches.isUnreachable)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, contentType, body } = await handleRequest(convertRequest(config)).catch(
      convertError,
    );
    if (switches.delayMs > 0) await delay(switches.delayMs);
    const response = {
      config,
      status,
      statusText: '',
      headers: { 'content-type': contentType },
      data: body,
    };
    if (config.validateStatus?.(status) === false)
      throw new AxiosError(
        `Request failed with status code ${status}`,
        undefined,
        config,
        undefined,
        response,
      );
    return response;
  };

  return {
    connection: { apiUrl: API_URL, httpAdapter },
    switches,
    requestLog,
    insertRecords(records) {
      const company = getSeededCompany();
      const changes = records.map((record) => ({
        changeId: randomUUID(),
        baseVersion: company.records.get(record.id)?.version ?? 0,
        record,
      }));
      const rejection = pushChanges(company, SEED_IDS.members.office, changes).find(
        (result) => result.status === 'rejected',
      );
      if (rejection) throw new Error(`insertRecords was rejected: ${rejection.message}`);
    },
    insertFile(mediaId, bytes) {
      storeFile(getSeededCompany(), mediaId, new Uint8Array(bytes).buffer);
    },
    listRecords: () => [...getSeededCompany().records.values()].map(({ record }) => record),
    setMemberActive(memberId, active) {
      const company = getSeededCompany();
      company.data.members = company.data.members.map((member) =>
        member.id === memberId ? { ...member, active } : member,
      );
      company.dataVersion += 1;
    },
    createBackup() {
      const companies = cloneDeep(database.companies);
      return () => {
        Object.assign(database, { companies, epoch: randomUUID() });
      };
    },
  };
}
