import { runCommand } from '@levelmark/server/operations/runCommand';

import { checkBundles } from '../release/checkBundles';
import { checkPrebuild } from '../release/checkPrebuild';

await runCommand(async () => {
  await checkBundles();
  await checkPrebuild();
  console.log('The production bundles and the native projects passed their checks.');
});
