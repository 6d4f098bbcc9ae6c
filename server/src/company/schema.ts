import type { Company, Role } from '@levelmark/core';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';

import { AS_NUMBER, bytea } from '../database/columns';

export const companies = pgTable('companies', {
  id: text().primaryKey(),
  name: text().notNull(),
  phone: text().notNull(),
  address: text().notNull(),
  reportFooter: text().notNull(),
  brandColor: text().notNull(),
  /** Changes with every upload, so that a logo's URL can be cached. */
  logoId: text(),
  units: text().$type<Company['units']>().notNull(),
  gridSpacingM: doublePrecision().notNull(),
  contourIntervalMm: doublePrecision().notNull(),
  paperSize: text().$type<Company['paperSize']>().notNull(),
  /** The highest version of the company's records. */
  recordVersion: bigint(AS_NUMBER).notNull().default(0),
  /** Increases with every change to the pull-only company data. */
  dataVersion: bigint(AS_NUMBER).notNull().default(1),
});
export type CompanyRow = typeof companies.$inferSelect;

export const companyIdColumn = {
  companyId: text()
    .notNull()
    .references(() => companies.id),
};

export const logos = pgTable('logos', { ...companyIdColumn, png: bytea().notNull() }, (table) => [
  primaryKey({ columns: [table.companyId] }),
]);

export const members = pgTable(
  'members',
  {
    id: text().primaryKey(),
    ...companyIdColumn,
    /** Lowercase. Unique per company only, so that an invitation reveals no other company's members. */
    email: text().notNull(),
    name: text().notNull(),
    role: text().$type<Role>().notNull(),
    active: boolean().notNull().default(true),
    /** Null until the member accepts the invitation. */
    passwordHash: text(),
    lastSyncAt: bigint(AS_NUMBER),
  },
  (table) => [
    index('members_by_company').on(table.companyId),
    unique('members_email_per_company').on(table.email, table.companyId),
  ],
);
export type MemberRow = typeof members.$inferSelect;

export const symbols = pgTable(
  'symbols',
  {
    ...companyIdColumn,
    id: text().notNull(),
    name: text().notNull(),
    svgPath: text().notNull(),
    deleted: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.id] })],
);

export const equipment = pgTable(
  'equipment',
  {
    ...companyIdColumn,
    id: text().notNull(),
    name: text().notNull(),
    serial: text().notNull(),
    calibratedOn: bigint(AS_NUMBER).notNull(),
    deleted: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.id] })],
);
