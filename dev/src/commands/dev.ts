import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { runCommand } from '@levelmark/server/operations/runCommand';
import concurrently from 'concurrently';

import { ACCOUNTS } from '../accounts';
import { checkPostgres, findChromiumPath } from '../prerequisites';
import { startDevServer } from '../startDevServer';

const API_PORT = Number(process.env.PORT ?? 3000);
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (address === undefined)
    throw new Error('--lan needs a network interface with an IPv4 address');
  return address;
}

function printInstructions(apiUrl: string, hostName: string): void {
  console.log(`
Levelmark is running.

  App in a browser    http://localhost:${PREVIEW_PORT}
  Web site and API    ${apiUrl}
  Development build   http://${hostName}:${METRO_PORT}

Sign in with:`);
  console.table(ACCOUNTS);
}

async function runDevelopment(): Promise<void> {
  const isLan = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan;
  const hostName = isLan ? findLanAddress() : '127.0.0.1';
  findChromiumPath();
  await checkPostgres();
  await concurrently([{ name: 'web', command: 'vite build --logLevel error', cwd: 'web' }]).result;
  const server = await startDevServer({
    host: isLan ? '0.0.0.0' : hostName,
    port: API_PORT,
    publicUrl: `http://${hostName}:${API_PORT}`,
  });

  const env = {
    EXPO_PUBLIC_API_URL: server.url,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const { result } = concurrently(
    [
      { name: 'web', cwd: 'web', command: 'vite build --watch --no-emptyOutDir --logLevel error' },
      {
        name: 'metro',
        cwd: 'mobile',
        env,
        command: `expo start --dev-client ${isLan ? '--lan' : '--localhost'} --port ${METRO_PORT}`,
      },
      {
        name: 'preview',
        cwd: 'dev/preview',
        env,
        command: `expo start --localhost --port ${PREVIEW_PORT}`,
      },
    ],
    { killOthersOn: ['failure'] },
  );
  printInstructions(server.url, hostName);
  await result.finally(server.close);
}

await runCommand(runDevelopment);
