import { readJson, sendRequest, signIn } from '@levelmark/dev/testing/apiClient';
import { test } from '@levelmark/dev/testing/serverTest';
import { TEST_PASSWORD } from '@levelmark/dev/testing/testCompany';
import { describe, expect } from 'vitest';

import { buildServer } from '../buildServer';
import { listMembersByEmail } from '../company/members';
import { sessions } from './schema';

const getCredentials = (client) => ({ email: client.member.email, password: TEST_PASSWORD });
const postSignIn = (server, credentials) =>
  sendRequest('POST', `${server.url}/auth/sign-in`, credentials);

describe('sign-in', () => {
  test('returns the member and the company', async ({ server, field }) => {
    const body = await readJson(postSignIn(server, getCredentials(field)));
    expect(body).toEqual({
      token: expect.any(String),
      member: field.member,
      company: field.company,
    });
  });

  test('ignores capitals and spaces around the email', async ({ server, field }) => {
    const email = ` ${field.member.email.toUpperCase()} `;
    expect((await postSignIn(server, { email, password: TEST_PASSWORD })).status).toBe(200);
  });

  test.for([{ email: 'unknown@example.com' }, { password: 'incorrect' }])(
    'answers 401 for %o',
    async (override, { server, field }) => {
      const response = await postSignIn(server, { ...getCredentials(field), ...override });
      expect(response.status).toBe(401);
      expect((await response.json()).message).toBe('Account not found or not in a company');
    },
  );

  test('is rate-limited after 10 failures', async ({ server, field }) => {
    for (let count = 0; count < 10; count += 1)
      await postSignIn(server, { ...getCredentials(field), password: 'incorrect' });
    expect((await postSignIn(server, getCredentials(field))).status).toBe(429);
  });

  test('does not count successes toward the rate limit', async ({ server, field }) => {
    for (let count = 0; count < 10; count += 1) await postSignIn(server, getCredentials(field));
    expect((await postSignIn(server, getCredentials(field))).status).toBe(200);
  });

  test('stores passwords with Argon2id', async ({ server, field }) => {
    const [member] = await listMembersByEmail(server.database, field.member.email);
    expect(member.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('a session', () => {
  test('is stored without its token', async ({ server, field }) => {
    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(
      field.token,
    );
  });

  test('ends at sign-out', async ({ field }) => {
    await field.request('POST', '/auth/sign-out');
    expect((await field.request('GET', '/auth/session')).status).toBe(401);
  });

  test('survives the sign-out of another device', async ({ server, field }) => {
    const otherDevice = await signIn(server.url, getCredentials(field));
    await otherDevice.request('POST', '/auth/sign-out');
    expect((await field.request('GET', '/auth/session')).status).toBe(200);
  });

  test('expires after 90 idle days', async ({ field, clock }) => {
    clock.advanceDays(91);
    expect((await field.request('GET', '/auth/session')).status).toBe(401);
  });

  test('is extended by use', async ({ field, clock }) => {
    clock.advanceDays(60);
    await field.sync();
    clock.advanceDays(60);
    expect((await field.request('GET', '/auth/session')).status).toBe(200);
  });
});

describe('the session cookie', () => {
  async function createCookie(server, client) {
    const response = await sendRequest(
      'POST',
      `${server.url}/auth/session`,
      getCredentials(client),
    );
    return response.headers.get('set-cookie');
  }

  test('is HttpOnly and SameSite', async ({ server, admin }) => {
    expect((await createCookie(server, admin)).split('; ')).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Lax']),
    );
  });

  test('is Secure under HTTPS', async ({ server, admin, onTestFinished }) => {
    const app = await buildServer({
      ...server.dependencies,
      publicUrl: 'https://levelmark.example.com',
    });
    onTestFinished(() => app.close());
    const response = await app.inject({
      method: 'POST',
      url: '/auth/session',
      body: getCredentials(admin),
    });
    expect(response.cookies).toMatchObject([{ secure: true }]);
  });

  test('authorizes a write from the site', async ({ server, admin }) => {
    const headers = { cookie: await createCookie(server, admin), origin: server.url };
    expect(
      (await sendRequest('PATCH', `${server.url}/company`, { name: 'Renamed' }, headers)).status,
    ).toBe(200);
  });

  test.for(['https://other.example.com', 'null'])(
    'does not authorize a write from the origin %s',
    async (origin, { server, admin }) => {
      const headers = { cookie: await createCookie(server, admin), origin };
      const body = await readJson(
        sendRequest('PATCH', `${server.url}/company`, { name: 'Renamed' }, headers),
      );
      expect(body.code).toBe('cross_origin_request');
    },
  );
});
