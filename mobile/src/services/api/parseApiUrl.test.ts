import { expect, test } from 'vitest';

import { parseApiUrl } from './parseApiUrl';

test('rejects HTTP in a release build', () => {
  expect(() => parseApiUrl('http://example.com', { isRelease: true })).toThrow('HTTPS');
});

test('accepts HTTP in a development build', () => {
  expect(parseApiUrl('http://127.0.0.1:3000', { isRelease: false })).toBe('http://127.0.0.1:3000');
});

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://example.com/', { isRelease: true })).toBe('https://example.com');
});
