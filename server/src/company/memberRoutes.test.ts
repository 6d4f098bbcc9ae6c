import { randomUUID } from 'node:crypto';

import { EMPTY_SYNC_REQUEST, readJson, sendRequest } from '@levelmark/dev/testing/apiClient';
import { test } from '@levelmark/dev/testing/serverTest';
import { expect } from 'vitest';

const inviteMember = (admin, email = `${randomUUID()}@example.com`) =>
  readJson(
    admin.request('POST', '/company/members', { email, name: 'New Member', role: 'office' }),
  );
const updateMember = (admin, { member }, changes) =>
  admin.request('PATCH', `/company/members/${member.id}`, changes);

test('mails an invitation and returns its link', async ({ server, admin }) => {
  const { member, link } = await inviteMember(admin);
  expect(server.mailer.messages.at(-1)).toMatchObject({
    to: member.email,
    text: expect.stringContaining(link.url),
  });
});

test('signs an invited member in with the invited role', async ({ server, admin }) => {
  const { link } = await inviteMember(admin);
  const request = { token: new URL(link.url).hash.slice(1), password: 'a-new-password' };
  const session = await readJson(sendRequest('POST', `${server.url}/auth/set-password`, request));
  expect(session.member).toMatchObject({ companyId: admin.company.id, role: 'office' });
});

test('rejects an invitation for the email of an existing member', async ({ admin, field }) => {
  expect((await inviteMember(admin, field.member.email)).code).toBe('already_exists');
});

test('applies a new role to an existing session', async ({ admin, field }) => {
  await updateMember(admin, field, { role: 'admin' });
  expect((await field.request('GET', '/company/members')).status).toBe(200);
});

test('answers the next sync of a deactivated member with "Access removed"', async ({
  admin,
  field,
}) => {
  await updateMember(admin, field, { active: false });
  expect(await readJson(field.request('POST', '/sync', EMPTY_SYNC_REQUEST))).toEqual({
    code: 'member_inactive',
    message: 'Access removed',
  });
});

test('does not revive a session at reactivation', async ({ admin, field }) => {
  await updateMember(admin, field, { active: false });
  await updateMember(admin, field, { active: true });
  expect((await field.request('GET', '/auth/session')).status).toBe(401);
});

test.for([{ role: 'field' }, { active: false }])(
  'rejects %o for the last active admin',
  async (changes, { admin }) => {
    expect((await readJson(updateMember(admin, admin, changes))).code).toBe('last_admin');
  },
);

test('keeps one admin when two demote each other concurrently', async ({ admin, office }) => {
  await updateMember(admin, office, { role: 'admin' });
  const responses = await Promise.all([
    updateMember(admin, office, { role: 'field' }),
    updateMember(office, admin, { role: 'field' }),
  ]);
  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

test('lists the time of the last sync', async ({ admin, field }) => {
  await field.sync();
  const members = await readJson(admin.request('GET', '/company/members'));
  expect(members.filter((member) => member.lastSyncAt !== null)).toMatchObject([field.member]);
});
