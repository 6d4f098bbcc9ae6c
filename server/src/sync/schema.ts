import type { ChangeResult, RecordType, SyncedRecord } from '@levelmark/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import { companyIdColumn } from '../company/schema';
import { AS_NUMBER } from '../database/columns';

export const records = pgTable(
  'records',
  {
    ...companyIdColumn,
    id: text().notNull(),
    /**
     * `json`, because `jsonb` refuses the NUL and unpaired surrogates that pasted text can hold.
     * JSON operators fail on them too, so queries use the derived columns below.
     */
    record: json().$type<SyncedRecord>().notNull(),
    version: bigint(AS_NUMBER).notNull(),
    editVersion: bigint(AS_NUMBER).notNull(),
    updatedBy: text().notNull(),

    projectId: text().notNull(),
    recordType: text().$type<RecordType>().notNull(),
    isIndexRecord: boolean().notNull(),
    surveyId: text(),
    /** The record's share of its survey's limit. */
    itemCount: integer().notNull(),
    /** Set on a survey that is not deleted. */
    surveyDate: bigint(AS_NUMBER),
    shareToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    index('index_records_by_version')
      .on(table.companyId, table.version)
      .where(sql`${table.isIndexRecord}`),
    index('records_by_project').on(
      table.companyId,
      table.projectId,
      table.isIndexRecord,
      table.version,
    ),
    index('records_by_survey').on(table.companyId, table.surveyId),
    uniqueIndex('records_by_share_token')
      .on(table.shareToken)
      .where(sql`${table.shareToken} is not null`),
  ],
);

/** The first result of each change, which a repeated `changeId` receives again. */
export const changeResults = pgTable(
  'change_results',
  {
    ...companyIdColumn,
    changeId: text().notNull(),
    result: json().$type<ChangeResult>().notNull(),
    /** The project whose content `result` holds; null for a rejection. */
    projectId: text(),
    createdAt: bigint(AS_NUMBER).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.changeId] }),
    index('change_results_by_age').on(table.createdAt),
  ],
);
