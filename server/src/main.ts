import { createApp } from './app.js';
import { runEntryPoint, stopOnSignal } from './commands/entry-point.js';
import { loadEnvironment, parseConfig } from './config.js';
import { createContext } from './context.js';
import { assertDatabaseMigrated } from './database/migrate.js';
import { startService } from './service.js';

await runEntryPoint(async () => {
  const config = parseConfig(loadEnvironment());
  await assertDatabaseMigrated(config.DATABASE_URL);
  const context = createContext(config);
  const service = await startService(context, createApp(context));
  stopOnSignal(service.stop);
});
