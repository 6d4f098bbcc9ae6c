import { test } from '@levelmark/dev/testing/serverTest';
import { expect } from 'vitest';

import { listMembersByEmail } from '../company/members';
import { issuePasswordLink } from './passwordMail';

test.for([
  ['no mail server', undefined],
  ['a mail server that refuses', { sendMail: () => Promise.reject(new Error('550')) }],
])('returns a link to copy with %s', async ([, mailer], { server, field }) => {
  const [member] = await listMembersByEmail(server.database, field.member.email);
  expect(await issuePasswordLink({ ...server.dependencies, mailer }, member)).toMatchObject({
    url: expect.stringContaining('/set-password#'),
    isMailed: false,
  });
});
