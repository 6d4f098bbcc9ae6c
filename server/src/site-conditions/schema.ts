import { bigint, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { AS_NUMBER } from '../database/columns';

/** Public data, which all companies share. */
export const siteSourceCache = pgTable('site_source_cache', {
  /** The source's name and the site's coordinates. */
  cacheKey: text().primaryKey(),
  value: jsonb().notNull(),
  expiresAt: bigint(AS_NUMBER).notNull(),
});
