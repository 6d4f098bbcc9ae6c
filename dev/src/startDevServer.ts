import { fileURLToPath } from 'node:url';

import { scheduleMaintenance } from '@levelmark/server/operations/maintenance';

import { createFakeMailer } from './fakes/mailer';
import { checkPostgres } from './prerequisites';
import { createDatabaseIfMissing, getDatabaseUrl, getPostgresUrl } from './server/databases';
import { type SeededServer, startSeededServer } from './server/startSeededServer';

interface DevServerOptions {
  host: string;
  port: number;
  publicUrl?: string;
}

/** The database that DATABASE_URL names, unless that is PostgreSQL's maintenance database. */
function getDevDatabaseName(): string {
  const databaseName = decodeURIComponent(new URL(getPostgresUrl()).pathname.slice(1));
  return ['', 'postgres'].includes(databaseName) ? 'levelmark_dev' : databaseName;
}

/** Serves the dev database, which is seeded on first use and kept between runs. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<Pick<SeededServer, 'url' | 'close'>> {
  await checkPostgres();
  const databaseName = getDevDatabaseName();
  await createDatabaseIfMissing(databaseName);
  const { url, dependencies, close } = await startSeededServer({
    ...options,
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory: fileURLToPath(new URL(`../.data/${databaseName}`, import.meta.url)),
    mailer: createFakeMailer(({ to, subject, text }) => {
      console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
    }),
    hasProjects: true,
  });
  const stopMaintenance = scheduleMaintenance(dependencies);
  return { url, close: () => stopMaintenance().then(close) };
}
