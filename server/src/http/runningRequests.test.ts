import { startTestServer } from '@levelmark/dev/testing/startTestServer';
import { createTestCompany } from '@levelmark/dev/testing/testCompany';
import { sql } from 'drizzle-orm';
import { delay } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { sessions } from '../auth/schema';
import { companies } from '../company/schema';
import { runTransaction } from '../database/connection';
import { createLogger } from '../logger';

const LOCK_DURATION_MS = 300;

async function hasBlockedQuery(database) {
  const { rowCount } = await database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}

test.for([
  { stage: 'in its access hook', lockedTable: sessions, request: ['GET', '/company'] },
  {
    stage: 'about to read its body',
    lockedTable: sessions,
    request: ['PATCH', '/company', { name: 'New' }],
  },
  { stage: 'in its handler', lockedTable: companies, request: ['GET', '/company'] },
])('closes cleanly while a disconnected request is $stage', async ({ lockedTable, request }) => {
  const logLines = [];
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  const server = await startTestServer({ hasProjects: false, logger });
  const { admin } = await createTestCompany(server);

  const pendingOperations = await runTransaction(server.database, async (transaction) => {
    await transaction.execute(sql`lock table ${lockedTable}`);
    const pendingResponse = Promise.allSettled([admin.request(...request)]);
    await vi.waitUntil(() => hasBlockedQuery(server.database), { timeout: 30_000 });
    const pendingClose = server.close();
    await delay(LOCK_DURATION_MS);
    return [pendingResponse, pendingClose];
  });
  await Promise.all(pendingOperations);

  expect(logLines.join()).not.toMatch(/Request failed|requests still running/);
});
