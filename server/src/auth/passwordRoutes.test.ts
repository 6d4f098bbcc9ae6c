import { readJson, sendRequest, signIn } from '@levelmark/dev/testing/apiClient';
import { test } from '@levelmark/dev/testing/serverTest';
import { TEST_PASSWORD } from '@levelmark/dev/testing/testCompany';
import { describe, expect } from 'vitest';

const NEW_PASSWORD = 'a-new-password';

async function createResetToken(admin, { member }) {
  const link = await readJson(admin.request('POST', `/company/members/${member.id}/password-link`));
  return new URL(link.url).hash.slice(1);
}

const setPassword = (server, token) =>
  sendRequest('POST', `${server.url}/auth/set-password`, { token, password: NEW_PASSWORD });

describe('a reset link', () => {
  test('sets the password', async ({ server, admin, field }) => {
    await setPassword(server, await createResetToken(admin, field));
    const session = await signIn(server.url, { email: field.member.email, password: NEW_PASSWORD });
    expect(session.member).toEqual(field.member);
  });

  test('works once, also for concurrent requests', async ({ server, admin, field }) => {
    const token = await createResetToken(admin, field);
    const responses = await Promise.all([setPassword(server, token), setPassword(server, token)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  test('expires after a day', async ({ server, admin, field, clock }) => {
    const token = await createResetToken(admin, field);
    clock.advanceDays(1);
    expect((await setPassword(server, token)).status).toBe(410);
  });

  test('stops working when the member is deactivated', async ({ server, admin, field }) => {
    const token = await createResetToken(admin, field);
    await admin.request('PATCH', `/company/members/${field.member.id}`, { active: false });
    expect((await setPassword(server, token)).status).toBe(410);
  });

  test('ends the existing sessions', async ({ server, admin, field }) => {
    await setPassword(server, await createResetToken(admin, field));
    expect((await field.request('GET', '/auth/session')).status).toBe(401);
  });
});

describe('forgot password', () => {
  const requestReset = (server, email) =>
    sendRequest('POST', `${server.url}/auth/forgot-password`, { email });

  test('mails a link', async ({ server, field }) => {
    await requestReset(server, field.member.email);
    expect(server.mailer.messages.at(-1)).toMatchObject({
      to: field.member.email,
      text: expect.stringContaining(`${server.url}/set-password#`),
    });
  });

  test('does not reveal that an account is unknown', async ({ server }) => {
    expect((await requestReset(server, 'unknown@example.com')).status).toBe(204);
  });
});

describe('a password change', () => {
  const changePassword = (client, currentPassword) =>
    client.request('POST', '/auth/change-password', { currentPassword, newPassword: NEW_PASSWORD });

  test('ends only the other sessions', async ({ server, field }) => {
    const otherDevice = await signIn(server.url, {
      email: field.member.email,
      password: TEST_PASSWORD,
    });
    await changePassword(field, TEST_PASSWORD);
    expect((await otherDevice.request('GET', '/auth/session')).status).toBe(401);
    expect((await field.request('GET', '/auth/session')).status).toBe(200);
  });

  test('needs the current password', async ({ field }) => {
    expect((await changePassword(field, 'incorrect')).status).toBe(400);
  });
});
