import { randomUUID } from 'node:crypto';

import {
  companySchema,
  createEmptyPlan,
  equipmentSchema,
  passwordLinkSchema,
  type Role,
  symbolSchema,
} from '@levelmark/core';

import {
  type ApiClient,
  createChange,
  createFileForm,
  EMPTY_SYNC_REQUEST,
  readJson,
  sendRequest,
} from './apiClient';
import { createSampleJpeg, SAMPLE_PDF } from './sampleFiles';
import { TEST_PASSWORD } from './testCompany';
import { saveRecords, shareTestReport } from './testRecords';

const OUTLINE = [
  { id: 'a', x: 0, y: 0 },
  { id: 'b', x: 8, y: 0 },
  { id: 'c', x: 8, y: 6 },
];
const SYMBOL = { name: 'Anchor', svgPath: 'M2 2H22V22Z' };
const EQUIPMENT = { name: 'Altimeter', serial: 'A-1', calibratedOn: 0 };

/** Who may call each route. With `isScoped`, the request names something that only one company has. */
export const ROUTE_ACCESS = {
  'GET /health': { access: 'public' },
  'GET /openapi.json': { access: 'public' },
  'GET /r/{token}': { access: 'public' },
  'POST /auth/sign-in': { access: 'public' },
  'POST /auth/session': { access: 'public' },
  'POST /auth/sign-out': { access: 'public' },
  'POST /auth/forgot-password': { access: 'public' },
  'POST /auth/password-link': { access: 'public' },
  'POST /auth/set-password': { access: 'public' },
  'GET /auth/session': { access: 'member' },
  'POST /auth/change-password': { access: 'member' },
  'POST /sync': { access: 'member' },
  'POST /media': { access: 'member', isScoped: true },
  'GET /media/{id}': { access: 'member', isScoped: true },
  'POST /reports/{id}/share': { access: 'member', isScoped: true },
  'DELETE /reports/{id}/share': { access: 'member', isScoped: true },
  'POST /projects/{id}/reports': { access: 'member', isScoped: true },
  'POST /underlays/render': { access: 'member' },
  'GET /site-conditions': { access: 'member' },
  'GET /company': { access: 'member' },
  'GET /company/projects': { access: 'member' },
  'GET /company/projects/{id}': { access: 'member', isScoped: true },
  'GET /company/logo/{id}': { access: 'member', isScoped: true },
  'PATCH /company': { access: 'admin' },
  'PUT /company/logo': { access: 'admin' },
  'DELETE /company/logo': { access: 'admin' },
  'GET /company/export': { access: 'admin' },
  'GET /company/members': { access: 'admin' },
  'POST /company/members': { access: 'admin' },
  'PATCH /company/members/{id}': { access: 'admin', isScoped: true },
  'POST /company/members/{id}/password-link': { access: 'admin', isScoped: true },
  'POST /company/symbols': { access: 'admin' },
  'PATCH /company/symbols/{id}': { access: 'admin', isScoped: true },
  'DELETE /company/symbols/{id}': { access: 'admin', isScoped: true },
  'POST /company/equipment': { access: 'admin' },
  'PUT /company/equipment/{id}': { access: 'admin', isScoped: true },
  'DELETE /company/equipment/{id}': { access: 'admin', isScoped: true },
};
type Route = keyof typeof ROUTE_ACCESS;

interface RouteInput {
  pathParameter?: string;
  query?: Record<string, string>;
  body?: object;
}

/** Fills a company with data, and returns a valid input for each route that takes one. */
export async function prepareRouteInputs({
  admin,
  office,
}: Record<Role, ApiClient>): Promise<Partial<Record<Route, RouteInput>>> {
  const { id: memberId, email } = office.member;
  const { project, survey, media, report, link } = await shareTestReport(admin);
  await saveRecords(admin, [{ ...createEmptyPlan(survey), outline: OUTLINE }]);
  const logoForm = createFileForm(await createSampleJpeg());
  const { logoUrl } = companySchema.parse(
    await readJson(admin.request('PUT', '/company/logo', logoForm)),
  );
  const symbol = symbolSchema.parse(
    await readJson(admin.request('POST', '/company/symbols', SYMBOL)),
  );
  const equipment = equipmentSchema.parse(
    await readJson(admin.request('POST', '/company/equipment', EQUIPMENT)),
  );
  const passwordLink = passwordLinkSchema.parse(
    await readJson(admin.request('POST', `/company/members/${memberId}/password-link`)),
  );
  const token = new URL(passwordLink.url).hash.slice(1);

  return {
    'GET /r/{token}': { pathParameter: link.shareToken },
    'POST /auth/sign-in': { body: { email, password: TEST_PASSWORD } },
    'POST /auth/session': { body: { email, password: TEST_PASSWORD } },
    'POST /auth/forgot-password': { body: { email } },
    'POST /auth/password-link': { body: { token } },
    'POST /auth/set-password': { body: { token, password: TEST_PASSWORD } },
    'POST /auth/change-password': {
      body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
    },
    'POST /sync': {
      body: {
        ...EMPTY_SYNC_REQUEST,
        changes: [createChange(survey)],
        projectCursors: { [project.id]: 0 },
      },
    },
    'POST /media': { query: { mediaId: media.id }, body: createFileForm(SAMPLE_PDF) },
    'GET /media/{id}': { pathParameter: media.id },
    'POST /reports/{id}/share': { pathParameter: report.id },
    'DELETE /reports/{id}/share': { pathParameter: report.id },
    'POST /projects/{id}/reports': {
      pathParameter: project.id,
      body: { surveyIds: [survey.id], sections: ['plan', 'disclaimer'], message: '' },
    },
    'POST /underlays/render': { query: { pageNumber: '1' }, body: createFileForm(SAMPLE_PDF) },
    'GET /site-conditions': { query: { lat: '32.78', lng: '-96.8' } },
    'GET /company/projects': {
      query: {
        search: 'test',
        status: 'active',
        sort: 'clientName',
        assigneeId: memberId,
        page: '1',
        pageSize: '25',
      },
    },
    'GET /company/projects/{id}': { pathParameter: project.id },
    'GET /company/logo/{id}': { pathParameter: logoUrl?.split('/').at(-1) },
    'PATCH /company': { body: admin.company },
    'PUT /company/logo': { body: logoForm },
    'POST /company/members': {
      body: { email: `${randomUUID()}@example.com`, name: 'New Member', role: 'field' },
    },
    'PATCH /company/members/{id}': {
      pathParameter: memberId,
      body: { name: 'Renamed', role: 'office', active: true },
    },
    'POST /company/members/{id}/password-link': { pathParameter: memberId },
    'POST /company/symbols': { body: SYMBOL },
    'PATCH /company/symbols/{id}': { pathParameter: symbol.id, body: { name: 'Renamed' } },
    'DELETE /company/symbols/{id}': { pathParameter: symbol.id },
    'POST /company/equipment': { body: EQUIPMENT },
    'PUT /company/equipment/{id}': { pathParameter: equipment.id, body: EQUIPMENT },
    'DELETE /company/equipment/{id}': { pathParameter: equipment.id },
  };
}

export function callRoute(
  url: string,
  route: Route,
  { pathParameter = '', query, body }: RouteInput = {},
  token?: string,
): Promise<Response> {
  const [method = '', pathPattern = ''] = route.split(' ');
  const path = pathPattern.replace(/\{\w+\}/, encodeURIComponent(pathParameter));
  const headers = token === undefined ? undefined : { authorization: `Bearer ${token}` };
  return sendRequest(
    method,
    `${url}${path}?${new URLSearchParams(query).toString()}`,
    body,
    headers,
  );
}
