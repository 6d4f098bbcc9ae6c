import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** One row. A restore replaces its value, which invalidates every device's versions and cursors. */
export const databaseEpoch = pgTable('database_epoch', {
  epoch: uuid().primaryKey().defaultRandom(),
});
