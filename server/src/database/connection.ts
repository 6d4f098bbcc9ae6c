import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import { noop } from 'es-toolkit';
import { Pool } from 'pg';

import type { Logger } from '../logger';

const CONNECTION_TIMEOUT_MS = 30_000;
// Releases a company's lock when the instance that holds it freezes or loses its network.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };

/** The database, or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An error event without a listener ends the process. The pool replaces a lost connection.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  // The pool emits an idle client's error again; the listener above has logged it.
  pool.on('error', noop);
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Runs `operation` on one connection of the pool. */
export async function withConnection<Result>(
  database: Database,
  operation: (connection: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await operation(drizzle(client, DRIZZLE_OPTIONS));
  } finally {
    client.release();
  }
}

/** Use this in place of `database.transaction`, which leaks its connection when BEGIN fails. */
export function runTransaction<Result>(
  database: Database,
  operation: (transaction: Executor) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  return withConnection(database, (connection) => connection.transaction(operation, config));
}
