import { callRoute, prepareRouteInputs, ROUTE_ACCESS } from '@levelmark/dev/testing/routeTable';
import { test } from '@levelmark/dev/testing/serverTest';
import { expect } from 'vitest';

function getExpectedOutcomes({ access, isScoped }) {
  const staffOutcome = access === 'admin' ? 'forbidden' : 'allowed';
  return {
    admin: 'allowed',
    office: staffOutcome,
    field: staffOutcome,
    inactiveMember: access === 'public' ? 'allowed' : 'member_inactive',
    otherCompanyAdmin: isScoped ? 'not_found' : 'allowed',
    anonymous: access === 'public' ? 'allowed' : 'unauthenticated',
  };
}

const CASES = Object.entries(ROUTE_ACCESS).flatMap(([route, rule]) =>
  Object.entries(getExpectedOutcomes(rule)).map(([caller, outcome]) => [route, caller, outcome]),
);

test('the access table lists every route', ({ server }) => {
  const routes = Object.entries(server.server.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(ROUTE_ACCESS).sort()).toEqual(routes.sort());
});

test.for(CASES)(
  '%s as %s is %s',
  async ([route, caller, expectedOutcome], { server, clients, otherCompanyAdmin }) => {
    const inputs = await prepareRouteInputs(clients);
    if (caller === 'inactiveMember')
      await clients.admin.request('PATCH', `/company/members/${clients.field.member.id}`, {
        active: false,
      });
    const client = { ...clients, inactiveMember: clients.field, otherCompanyAdmin }[caller];

    const response = await callRoute(server.url, route, inputs[route], client?.token);

    const body = await response.text();
    expect(response.ok ? 'allowed' : JSON.parse(body).code, body.slice(0, 200)).toBe(
      expectedOutcome,
    );
  },
);
