import { callRoute, prepareRouteInputs, ROUTE_ACCESS } from '@levelmark/dev/testing/routeTable';
import { test } from '@levelmark/dev/testing/serverTest';
import { createTestCompany } from '@levelmark/dev/testing/testCompany';
import { expect } from 'vitest';

/** The routes whose input is valid only once. */
const SINGLE_USE_ROUTES = ['POST /auth/set-password', 'POST /company/members'];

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

test('the access table lists every route', ({ server }) => {
  const routes = Object.entries(server.server.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(ROUTE_ACCESS).sort()).toEqual(routes.sort());
});

test.for(Object.entries(ROUTE_ACCESS))(
  '%s admits only its callers',
  async ([route, rule], { server, clients, otherCompanyAdmin }) => {
    const { admin, field: inactiveMember } = await createTestCompany(server);
    await admin.request('PATCH', `/company/members/${inactiveMember.member.id}`, {
      role: 'admin',
      active: false,
    });
    const callers = { anonymous: undefined, inactiveMember, otherCompanyAdmin, ...clients };

    const outcomes = {};
    let inputs;
    for (const [caller, client] of Object.entries(callers)) {
      if (!inputs || SINGLE_USE_ROUTES.includes(route)) inputs = await prepareRouteInputs(clients);
      const response = await callRoute(server.url, route, inputs[route], client?.token);
      const body = await response.text();
      outcomes[caller] = response.ok ? 'allowed' : JSON.parse(body).code;
    }

    expect(outcomes).toEqual(getExpectedOutcomes(rule));
  },
);
