import { createDependencies } from './createDependencies';
import { COMMANDS, USAGE } from './operations/commands';
import { runCommand } from './operations/runCommand';
import { parseSettings } from './settings';

await runCommand(async () => {
  const [commandName = '', ...args] = process.argv.slice(2);
  const command = COMMANDS.get(commandName);
  if (!command) throw new Error(USAGE);

  const settings = parseSettings(process.env);
  const dependencies = createDependencies(settings);
  console.log(await command({ dependencies, databaseUrl: settings.DATABASE_URL, args }));
  await dependencies.database.$client.end();
});
