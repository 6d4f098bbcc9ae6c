import { expect, it } from 'vitest';

import { buildShareEmailUrl, getReportLinkState } from './links';

it.each([
  ['notShared', { revoked: false }],
  ['live', { revoked: false, shareExpiresAt: 101 }],
  ['expired', { revoked: false, shareExpiresAt: 100 }],
  ['revoked', { revoked: true, shareExpiresAt: 101 }],
])('is %s at time 100 for %j', (expected, report) => {
  expect(getReportLinkState(report, 100)).toBe(expected);
});

const details = {
  project: { address: '1 Main St #2', homeownerEmail: 'owner@example.com' },
  company: { name: 'Pier & Beam' },
  link: { url: 'https://example.com/r/token', shareToken: 'token', shareExpiresAt: 0 },
};

it('addresses the email to the homeowner', () => {
  expect(new URL(buildShareEmailUrl(details)).pathname).toBe('owner@example.com');
});

it('keeps the link in an email body that has reserved characters', () => {
  const body = new URL(buildShareEmailUrl(details)).searchParams.get('body');
  expect(body).toContain('#2 from Pier & Beam is ready:\r\n\r\nhttps://example.com/r/token');
});
