import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { startInbox, type Inbox } from '../../dev/inbox.js';
import { createDevelopmentSettings } from '../../dev/settings.js';
import { createApp } from '../../src/app.js';
import { parseConfig, type Environment } from '../../src/config.js';
import { createContext, type AppContext } from '../../src/context.js';
import { JOBS } from '../../src/features.js';
import { createClient } from './client.js';

export const TEST_START_TIME = new Date('2027-03-01T10:00:00Z');

/** A clock that stands still until a test moves it. */
function createTestClock() {
  let now = TEST_START_TIME;
  return {
    getNow: () => now,
    setNow: (instant: Date | string) => void (now = new Date(instant)),
    advanceBy: (milliseconds: number) => void (now = new Date(now.getTime() + milliseconds)),
  };
}

export interface TestServer {
  baseUrl: string;
  context: AppContext;
  clock: ReturnType<typeof createTestClock>;
  inbox: Inbox;
  anonymous: ReturnType<typeof createClient>;
  /** Runs SQL and returns the rows, with the column names unchanged. */
  query(text: string, values?: unknown[]): Promise<Record<string, unknown>[]>;
  runJob(name: string, payload?: unknown): Promise<void>;
}

interface TestServerOptions {
  /** A function is called after the `beforeAll` hooks that were registered earlier. */
  settings?: Environment | (() => Environment);
  overrides?: Partial<AppContext>;
}

/**
 * Runs the real app for the tests of one file or `describe` block, on its own database, SMTP inbox and media
 * directory. The clock returns to `TEST_START_TIME` after each test. The fields are set once the tests start.
 */
export function useTestServer({ settings = {}, overrides = {} }: TestServerOptions = {}): TestServer {
  const clock = createTestClock();
  const server = {
    clock,
    query: async (text, values) => (await server.context.pool.query(text, values)).rows,
    runJob: (name, payload) => JOBS.find((job) => job.name === name).run(server.context, payload),
  } as TestServer;
  let httpServer;

  beforeAll(async () => {
    server.inbox = await startInbox();
    const config = parseConfig({
      ...createDevelopmentSettings(),
      DATABASE_URL: await createTemporaryDatabase(inject('templateUrl'), inject('templateUrl')),
      MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'perkade-media-')),
      SMTP_URL: server.inbox.smtpUrl,
      LOG_LEVEL: 'error',
      ...(typeof settings === 'function' ? settings() : settings),
    });
    server.context = createContext(config, { clock, ...overrides });
    httpServer = createApp(server.context).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    server.baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
    server.anonymous = createClient(server.baseUrl);
  });

  afterEach(() => clock.setNow(TEST_START_TIME));

  afterAll(async () => {
    httpServer.close().closeAllConnections();
    await Promise.all([server.context.pool.end(), server.inbox.stop()]);
    await dropDatabase(server.context.config.DATABASE_URL);
    await rm(server.context.config.MEDIA_DIRECTORY, { recursive: true, force: true });
  });

  return server;
}
