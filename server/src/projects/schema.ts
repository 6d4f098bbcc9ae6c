import { bigint, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { companyIdColumn } from '../company/schema';
import { AS_NUMBER } from '../database/columns';

/** One row for each project that is not purged, derived from its records on every write. */
export const projectSummaries = pgTable(
  'project_summaries',
  {
    ...companyIdColumn,
    projectId: text().notNull(),
    sortName: text().notNull(),
    searchText: text().notNull(),
    assigneeId: text(),
    deletedAt: bigint(AS_NUMBER),
    /** The latest `updatedAt` of the project's records. */
    changedAt: bigint(AS_NUMBER).notNull().default(0),
    lastSurveyDate: bigint(AS_NUMBER),
    surveyCount: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.projectId] }),
    index('project_summaries_by_change').on(table.companyId, table.changedAt, table.projectId),
  ],
);
