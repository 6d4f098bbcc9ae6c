import { runCommand } from '@levelmark/server/operations/runCommand';

import { checkPostgres, findChromiumPath } from '../prerequisites';

await runCommand(async () => {
  await checkPostgres();
  findChromiumPath();
});
