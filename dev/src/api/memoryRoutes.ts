import { randomUUID } from 'node:crypto';

import {
  ACCESS_REMOVED_MESSAGE,
  ApiError,
  buildResetPage,
  filterRecordsByType,
  getMediaPath,
  hasStaleEpoch,
  type Member,
  REPORT_UNAVAILABLE_MESSAGE,
  SIGN_IN_REFUSED_MESSAGE,
  signInRequestSchema,
  siteConditionsResponseSchema,
  syncRequestSchema,
  type SyncResponse,
} from '@levelmark/core';
import {
  addShareLink,
  assertShareable,
  buildShareResponse,
  hasLiveLink,
} from '@levelmark/server/reports/shareRules';

import { SEED_MEMBERS } from '../seed/companies';
import {
  findRecord,
  listRecentProjectIds,
  type MemoryCompany,
  pullRecords,
  pushChanges,
  requireRecord,
  writeServerFields,
} from './memoryCompany';

export interface MemoryDatabase {
  epoch: string;
  companies: MemoryCompany[];
  memberIdsByToken: Map<string, string>;
}

export interface MemoryRequest {
  method: string;
  url: URL;
  token: string;
  body: unknown;
}

export interface MemoryResponse {
  status: number;
  contentType: string;
  body: string | ArrayBuffer;
}

/** `id` is the route's path parameter. */
type RouteHandler = (
  database: MemoryDatabase,
  request: MemoryRequest,
  id: string,
) => MemoryResponse | Promise<MemoryResponse>;

const NO_CONTENT_RESPONSE = { status: 204, contentType: 'text/plain', body: '' };

export function createJsonResponse(body: unknown, status = 200): MemoryResponse {
  return { status, contentType: 'application/json', body: JSON.stringify(body) };
}

function requireActiveMember(
  database: MemoryDatabase,
  memberId: string | undefined,
): { company: MemoryCompany; member: Member } {
  for (const company of database.companies) {
    const member = company.data.members.find(({ id }) => id === memberId);
    if (member?.active) return { company, member };
    if (member) throw new ApiError('member_inactive', ACCESS_REMOVED_MESSAGE);
  }
  throw new ApiError('unauthenticated', 'Sign in to continue.');
}

function requireSession(
  database: MemoryDatabase,
  { token }: MemoryRequest,
): { company: MemoryCompany; member: Member } {
  return requireActiveMember(database, database.memberIdsByToken.get(token));
}

function createFileResponse(company: MemoryCompany, mediaId: string): MemoryResponse {
  const body = company.filesByMediaId.get(mediaId);
  if (!body) throw new ApiError('not_found', 'This file was not found.');
  return { status: 200, contentType: requireRecord(company, 'media', mediaId).contentType, body };
}

export function storeFile(company: MemoryCompany, mediaId: string, bytes: ArrayBuffer): string {
  const media = requireRecord(company, 'media', mediaId);
  const remoteUrl = getMediaPath(mediaId);
  if (!company.filesByMediaId.has(mediaId)) {
    company.filesByMediaId.set(mediaId, bytes);
    writeServerFields(company, { ...media, remoteUrl });
  }
  return remoteUrl;
}

const signIn: RouteHandler = (database, request) => {
  const { email, password } = signInRequestSchema.parse(request.body);
  const account = SEED_MEMBERS.find(
    (seeded) => seeded.email === email && seeded.password === password,
  );
  if (!account) throw new ApiError('invalid_credentials', SIGN_IN_REFUSED_MESSAGE);
  const { company, member } = requireActiveMember(database, account.id);
  const token = randomUUID();
  database.memberIdsByToken.set(token, member.id);
  return createJsonResponse({ token, member, company: company.data.company });
};

const signOut: RouteHandler = (database, { token }) => {
  database.memberIdsByToken.delete(token);
  return NO_CONTENT_RESPONSE;
};

const exchangeChanges: RouteHandler = (database, request) => {
  const { company, member } = requireSession(database, request);
  const body = syncRequestSchema.parse(request.body);
  const isEpochStale = hasStaleEpoch(body, database.epoch);
  const response: SyncResponse = {
    results: isEpochStale ? [] : pushChanges(company, member.id, body.changes),
    ...(isEpochStale ? buildResetPage(body) : pullRecords(company, body)),
    databaseEpoch: database.epoch,
    serverTime: Date.now(),
    recentProjectIds: listRecentProjectIds(company),
    companyVersion: company.dataVersion,
    companyData:
      isEpochStale || body.companyVersion !== company.dataVersion ? company.data : undefined,
  };
  return createJsonResponse(response);
};

const uploadMedia: RouteHandler = async (database, request) => {
  const { company } = requireSession(database, request);
  const file = request.body instanceof FormData ? request.body.get('file') : null;
  if (file === null || typeof file === 'string')
    throw new ApiError('invalid_request', 'Send a file in the multipart field "file".');
  return createJsonResponse({
    remoteUrl: storeFile(
      company,
      request.url.searchParams.get('mediaId') ?? '',
      await file.arrayBuffer(),
    ),
  });
};

const shareReport: RouteHandler = (database, request, id) => {
  const { company } = requireSession(database, request);
  const report = requireRecord(company, 'report', id);
  assertShareable(
    findRecord(company, 'project', report.projectId),
    company.filesByMediaId.has(report.mediaId),
  );
  const sharedReport = addShareLink(report, Date.now());
  writeServerFields(company, sharedReport);
  return createJsonResponse(buildShareResponse(sharedReport, request.url.origin));
};

const revokeShareLink: RouteHandler = (database, request, id) => {
  const { company } = requireSession(database, request);
  const report = requireRecord(company, 'report', id);
  if (report.shareToken) writeServerFields(company, { ...report, revoked: true });
  return NO_CONTENT_RESPONSE;
};

const viewSharedReport: RouteHandler = (database, _request, shareToken) => {
  for (const company of database.companies) {
    const reports = filterRecordsByType(
      [...company.records.values()].map(({ record }) => record),
      'report',
    );
    const report = reports.find(
      (other) => other.shareToken === shareToken && hasLiveLink(other, Date.now()),
    );
    if (report && !findRecord(company, 'project', report.projectId)?.deleted)
      return createFileResponse(company, report.mediaId);
  }
  return { status: 404, contentType: 'text/html', body: REPORT_UNAVAILABLE_MESSAGE };
};

const getSiteConditions: RouteHandler = (database, request) => {
  requireSession(database, request);
  const [lat, lng] = ['lat', 'lng'].map((name) =>
    Number.parseFloat(request.url.searchParams.get(name) ?? ''),
  );
  return createJsonResponse(
    siteConditionsResponseSchema.parse({
      lat,
      lng,
      fetchedAt: Date.now(),
      rainfallBalanceMm: -120,
      soilUnit: 'Houston Black clay',
      soilShrinkSwell: 'high',
      droughtCategory: 'D1',
      sourceNote: 'Sample data',
    }),
  );
};

const ROUTES: [RegExp, RouteHandler][] = [
  [/^POST \/auth\/sign-in$/, signIn],
  [/^POST \/auth\/sign-out$/, signOut],
  [/^POST \/auth\/forgot-password$/, () => NO_CONTENT_RESPONSE],
  [/^POST \/sync$/, exchangeChanges],
  [/^POST \/media$/, uploadMedia],
  [
    /^GET \/media\/([^/]+)$/,
    (database, request, id) => createFileResponse(requireSession(database, request).company, id),
  ],
  [/^POST \/reports\/([^/]+)\/share$/, shareReport],
  [/^DELETE \/reports\/([^/]+)\/share$/, revokeShareLink],
  [/^GET \/r\/([^/]+)$/, viewSharedReport],
  [/^GET \/site-conditions$/, getSiteConditions],
];

export async function routeRequest(
  database: MemoryDatabase,
  request: MemoryRequest,
): Promise<MemoryResponse> {
  for (const [pattern, handleRequest] of ROUTES) {
    const match = pattern.exec(`${request.method} ${request.url.pathname}`);
    if (match) return handleRequest(database, request, match[1] ?? '');
  }
  throw new ApiError('not_found', 'This page was not found.');
}
