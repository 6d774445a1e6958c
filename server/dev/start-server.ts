import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { importCitiesOnce } from '../src/cities/import-cities.js';
import { parseConfig, type Environment } from '../src/config.js';
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { startService } from '../src/service.js';
import { createFakePaymentProcessor } from '../test/support/fake-payment-processor.js';
import { startInbox } from './inbox.js';
import { createDevelopmentRouter } from './routes.js';
import { seedDemoDataOnce } from './seed/seed.js';
import { createDevelopmentSettings } from './settings.js';

/** Runs the production API and worker with a local inbox, demo logins and CORS for the browser preview. */
export async function startDevelopmentServer(
  environment: Environment,
  { hasDemoData, minCityPopulation }: { hasDemoData: boolean; minCityPopulation?: number },
) {
  const inbox = await startInbox({ onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`) });
  const config = parseConfig({
    ...createDevelopmentSettings(environment.PORT),
    ...environment,
    SMTP_URL: inbox.smtpUrl,
  });
  await migrateDatabase(config.DATABASE_URL);
  await importCitiesOnce(config.DATABASE_URL, minCityPopulation);

  const context = createContext(config, { paymentProcessor: createFakePaymentProcessor() });
  if (hasDemoData) await seedDemoDataOnce(context);
  const app = express()
    .use(cors({ maxAge: 600 }))
    .use('/dev', createDevelopmentRouter(context, inbox))
    .use(createApp(context));
  const service = await startService(context, app);
  console.log(`API: http://localhost:${config.PORT}`);

  async function stopServer(): Promise<void> {
    await service.stop();
    await inbox.stop();
  }

  return { stop: stopServer };
}
