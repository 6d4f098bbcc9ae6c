import which from 'which';

import { getPostgresUrl, queryPostgres } from './server/databases';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export async function checkPostgres(): Promise<void> {
  try {
    await queryPostgres('select 1');
  } catch (error) {
    const host = URL.parse(getPostgresUrl())?.host ?? 'DATABASE_URL';
    throw new Error(
      `PostgreSQL is not reachable at ${host}. Start it, or set DATABASE_URL to ` +
        'postgres://user:password@host:5432/postgres for a user that can create databases.',
      { cause: error },
    );
  }
}

/** Returns `CHROMIUM_PATH` or else an installed browser, if it is executable. */
export function findOptionalChromiumPath(): string | undefined {
  const { CHROMIUM_PATH } = process.env;
  return (CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS)
    .map((command) => which.sync(command, { nothrow: true }))
    .find((path) => path !== null);
}

export function findChromiumPath(): string {
  const path = findOptionalChromiumPath();
  if (path) return path;
  throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}
