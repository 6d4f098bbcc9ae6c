import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { type Database, withConnection } from './connection';
import { createDatabaseEpochIfMissing } from './epoch';

const MIGRATION_LOCK_KEY = 1;

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  await withConnection(database, async (connection) => {
    await connection.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK_KEY})`);
    try {
      await migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY });
      await createDatabaseEpochIfMissing(connection);
    } finally {
      await connection.execute(sql`select pg_advisory_unlock(${MIGRATION_LOCK_KEY})`);
    }
  }).catch((error: unknown) => {
    throw new Error('Could not migrate the database at DATABASE_URL:', { cause: error });
  });
}
