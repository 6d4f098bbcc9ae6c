import { expect, test } from 'vitest';

import { parseSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/levelmark',
  PUBLIC_URL: 'https://levelmark.example.com/',
  MEDIA_DIRECTORY: '/var/lib/levelmark',
};

test('names every missing setting', () => {
  expect(() => parseSettings({})).toThrow(/DATABASE_URL.*PUBLIC_URL.*MEDIA_DIRECTORY/s);
});

test('reduces PUBLIC_URL to its origin', () => {
  expect(parseSettings(ENVIRONMENT).PUBLIC_URL).toBe('https://levelmark.example.com');
});

test('treats an empty variable as unset', () => {
  expect(parseSettings({ ...ENVIRONMENT, SMTP_URL: '' }).SMTP_URL).toBeUndefined();
});

test.for([
  ['PUBLIC_URL', 'https://example.com/levelmark'],
  ['PUBLIC_URL', 'example.com'],
  ['DATABASE_URL', 'mysql://localhost/levelmark'],
  ['PORT', 'http'],
])('rejects %s=%s', ([name, value]) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
