import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { getTableName, sql } from 'drizzle-orm';

import { migrateDatabase } from '../database/migrate';
import { databaseEpoch } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { getCompaniesDirectory } from '../media/files';
import { finishRestore } from './finishRestore';

const DUMP_FILE_NAME = 'database.dump';

async function runPostgresTool(
  tool: string,
  databaseUrl: string,
  options: string[],
): Promise<void> {
  // Arguments are visible to other processes and appear in error messages; the environment does not.
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  try {
    await promisify(execFile)(tool, [`--dbname=${url.href}`, ...options], { env });
  } catch (error) {
    const message = `${tool} failed. It must be on PATH and at least as new as the PostgreSQL server.`;
    throw new Error(message, { cause: error });
  }
}

async function copyStoredFiles(sourceDirectory: string, targetDirectory: string): Promise<void> {
  const source = getCompaniesDirectory(sourceDirectory);
  if (!existsSync(source)) return;
  await cp(source, getCompaniesDirectory(targetDirectory), { recursive: true });
}

/** Safe while servers run: a file is stored before its record says so, and is copied after the dump. */
export async function createBackup(
  { mediaDirectory }: ServerDependencies,
  databaseUrl: string,
  backupDirectory: string,
): Promise<void> {
  const dumpPath = join(backupDirectory, DUMP_FILE_NAME);
  if (existsSync(dumpPath)) throw new Error(`${backupDirectory} already holds a backup.`);
  await mkdir(backupDirectory, { recursive: true, mode: 0o700 });
  await runPostgresTool('pg_dump', databaseUrl, [
    '--format=custom',
    `--file=${dumpPath}.partial`,
    // Without this row any restore of the dump gets a new epoch, even one made by hand.
    `--exclude-table-data=${getTableName(databaseEpoch)}`,
  ]);
  await copyStoredFiles(mediaDirectory, backupDirectory);
  await rename(`${dumpPath}.partial`, dumpPath);
}

/** Restores into an empty database. Returns the number of media records whose file is missing. */
export async function restoreBackup(
  dependencies: ServerDependencies,
  databaseUrl: string,
  backupDirectory: string,
): Promise<number> {
  const { database, mediaDirectory } = dependencies;
  const dumpPath = join(backupDirectory, DUMP_FILE_NAME);
  if (!existsSync(dumpPath)) throw new Error(`${backupDirectory} holds no complete backup.`);
  const tableCount = await database.$count(sql`pg_tables`, sql`schemaname = 'public'`);
  if (tableCount > 0) {
    throw new Error(`DATABASE_URL must name an empty database, but it has ${tableCount} tables.`);
  }

  await copyStoredFiles(backupDirectory, mediaDirectory);
  const options = ['--single-transaction', '--no-owner', '--no-privileges', dumpPath];
  await runPostgresTool('pg_restore', databaseUrl, options);
  await migrateDatabase(database);
  return finishRestore(dependencies);
}
