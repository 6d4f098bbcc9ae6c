import { readJson, sendRequest, signIn } from '@levelmark/dev/testing/apiClient';
import { test as serverTest } from '@levelmark/dev/testing/serverTest';
import { TEST_PASSWORD } from '@levelmark/dev/testing/testCompany';
import { describe, expect } from 'vitest';

import { createPasswordLinkForEmail } from '../operations/accounts';

const SECOND_PASSWORD = 'second-password';

const getToken = (link) => new URL(link.url).hash.slice(1);

/** `invitation` invites the email address of `field` to another company. */
const test = serverTest
  .extend('invitation', ({ field, otherCompanyAdmin }) => {
    const details = { email: field.member.email, name: 'New Member', role: 'office' };
    return readJson(otherCompanyAdmin.request('POST', '/company/members', details));
  })
  .extend(
    'acceptInvitation',
    ({ server, invitation }) =>
      (password = SECOND_PASSWORD) =>
        sendRequest('POST', `${server.url}/auth/set-password`, {
          token: getToken(invitation.link),
          password,
        }),
  )
  .extend(
    'signInWith',
    ({ server, field }) =>
      (password) =>
        signIn(server.url, { email: field.member.email, password }),
  );

describe('an email address in two companies', () => {
  test('is invited like an unknown one', ({ invitation }) => {
    expect(invitation).toMatchObject({
      member: { name: 'New Member', hasPassword: false, lastSyncAt: null },
      link: { purpose: 'invitation', isMailed: true },
    });
  });

  test('signs in to the first company with the first password', async ({
    field,
    acceptInvitation,
    signInWith,
  }) => {
    await acceptInvitation();
    expect((await signInWith(TEST_PASSWORD)).member).toEqual(field.member);
  });

  test('signs in to the second company with the second password', async ({
    otherCompanyAdmin,
    acceptInvitation,
    signInWith,
  }) => {
    await acceptInvitation();
    expect((await signInWith(SECOND_PASSWORD)).company).toEqual(otherCompanyAdmin.company);
  });

  test('keeps its session when the other account gets a password', async ({
    field,
    acceptInvitation,
  }) => {
    await acceptInvitation();
    expect((await field.request('GET', '/auth/session')).status).toBe(200);
  });

  test('signs in after the other company deactivates it', async ({
    otherCompanyAdmin,
    invitation,
    acceptInvitation,
    signInWith,
  }) => {
    await acceptInvitation();
    await otherCompanyAdmin.request('PATCH', `/company/members/${invitation.member.id}`, {
      active: false,
    });
    expect((await signInWith(TEST_PASSWORD)).member.active).toBe(true);
  });

  test('cannot accept an invitation with the password of the other account', async ({
    acceptInvitation,
  }) => {
    expect((await readJson(acceptInvitation(TEST_PASSWORD))).message).toContain(
      'Choose a different one',
    );
  });

  test('cannot change to the password of the other account', async ({
    field,
    acceptInvitation,
  }) => {
    await acceptInvitation();
    const change = { currentPassword: TEST_PASSWORD, newPassword: SECOND_PASSWORD };
    const { message } = await readJson(field.request('POST', '/auth/change-password', change));
    expect(message).toContain('Choose a different one');
  });

  test('is limited to 10 new passwords, since a refusal confirms one', async ({
    acceptInvitation,
  }) => {
    for (let count = 0; count < 10; count += 1) await acceptInvitation(TEST_PASSWORD);
    expect((await acceptInvitation(TEST_PASSWORD)).status).toBe(429);
  });

  test('is mailed a reset link for each account', async ({ server, field, acceptInvitation }) => {
    const { email } = field.member;
    await acceptInvitation();
    await sendRequest('POST', `${server.url}/auth/forgot-password`, { email });
    const resetMessage = { to: email, subject: 'Reset your Levelmark password' };
    expect(server.mailer.messages.slice(-2)).toMatchObject([resetMessage, resetMessage]);
  });

  test('makes the operator choose the company of a link', async ({ server, invitation }) => {
    const { email, companyId } = invitation.member;
    await expect(createPasswordLinkForEmail(server.dependencies, email)).rejects.toThrow(
      `--company-id ${companyId}`,
    );
  });

  test('gets the operator’s link for the chosen company', async ({ server, invitation }) => {
    const { email, companyId } = invitation.member;
    const link = await createPasswordLinkForEmail(server.dependencies, email, companyId);
    expect(link.purpose).toBe('invitation');
  });
});

test('an admin cannot change the email address of a member', async ({
  admin,
  field,
  otherCompanyAdmin,
}) => {
  const changes = { email: otherCompanyAdmin.member.email };
  const member = await readJson(
    admin.request('PATCH', `/company/members/${field.member.id}`, changes),
  );
  expect(member.email).toBe(field.member.email);
});

test.for(['sign-in', 'forgot-password'])(
  '%s does not answer early for an unknown email address',
  async (route, { server }) => {
    const startMs = performance.now();
    await sendRequest('POST', `${server.url}/auth/${route}`, {
      email: 'unknown@example.com',
      password: TEST_PASSWORD,
    });
    expect(performance.now() - startMs).toBeGreaterThan(190);
  },
);
