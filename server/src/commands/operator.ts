import { loadEnvironment, parseConfig, SetupError } from '../config.js';
import { createContext } from '../context.js';
import { assertDatabaseMigrated } from '../database/migrate.js';
import { OPERATOR_COMMANDS } from '../features.js';
import { runEntryPoint } from './entry-point.js';

function formatUsage(): string {
  const lines = OPERATOR_COMMANDS.map(
    ({ name, parameterNames, summary }) => `  ${[name, ...parameterNames].join(' ').padEnd(36)}${summary}`,
  );
  return ['Usage: npm run operator -- COMMAND', ...lines].join('\n');
}

await runEntryPoint(async () => {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  const command = OPERATOR_COMMANDS.find(({ name }) => name === commandName);
  if (!command || command.parameterNames.length !== commandArguments.length)
    throw new SetupError(formatUsage());

  const config = parseConfig(loadEnvironment());
  await assertDatabaseMigrated(config.DATABASE_URL);
  const context = createContext(config);
  try {
    console.log(await command.run(context, commandArguments));
  } finally {
    await context.pool.end();
  }
});
