import { Client, escapeIdentifier, type QueryResult } from 'pg';

const DEFAULT_POSTGRES_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** The PostgreSQL server on which development and tests create databases of their own. */
export function getPostgresUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_POSTGRES_URL;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getPostgresUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs one query on its own connection, by default to the server's maintenance database. */
export async function queryPostgres(
  query: string,
  values: unknown[] = [],
  databaseUrl = getDatabaseUrl('postgres'),
): Promise<QueryResult> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 30_000 });
  await client.connect();
  return client.query(query, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const query = 'select from pg_database where datname = $1';
  const { rowCount } = await queryPostgres(query, [databaseName]);
  if (rowCount === 0) await queryPostgres(`create database ${escapeIdentifier(databaseName)}`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryPostgres(`drop database ${escapeIdentifier(databaseName)} with (force)`);
}
