import type { PasswordLinkPurpose } from '@levelmark/core';
import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { members } from '../company/schema';
import { AS_NUMBER } from '../database/columns';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    memberId: text()
      .notNull()
      .references(() => members.id),
    lastUsedAt: bigint(AS_NUMBER).notNull(),
  },
  (table) => [index('sessions_by_member').on(table.memberId)],
);

export const passwordLinks = pgTable(
  'password_links',
  {
    tokenHash: text().primaryKey(),
    memberId: text()
      .notNull()
      .references(() => members.id),
    purpose: text().$type<PasswordLinkPurpose>().notNull(),
    expiresAt: bigint(AS_NUMBER).notNull(),
  },
  (table) => [index('password_links_by_member').on(table.memberId)],
);

/** The rate limits' counters, which all instances share. */
export const attemptCounters = pgTable('attempt_counters', {
  /** Hashed because a key holds an IP address and whatever was typed as an email address. */
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: bigint(AS_NUMBER).notNull(),
});
