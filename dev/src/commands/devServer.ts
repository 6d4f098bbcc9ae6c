import { runCommand } from '@levelmark/server/operations/runCommand';

import { ACCOUNTS } from '../accounts';
import { startDevServer } from '../startDevServer';

const DEFAULT_PORT = 3000;

await runCommand(async () => {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const { url, close } = await startDevServer({ host: '127.0.0.1', port });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void close());
  console.log(`The Levelmark API is at ${url}. Logins:`);
  console.table(ACCOUNTS);
});
