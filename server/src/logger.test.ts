import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createLogger } from './logger';

test('logs the cause of a failed query without its parameters', () => {
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });
  logger.error(
    { err: new DrizzleQueryError('select $1', ['share-token'], new Error('Connection lost')) },
    'Request failed',
  );
  expect(lines.join()).toContain('Connection lost');
  expect(lines.join()).not.toContain('share-token');
});
