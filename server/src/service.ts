import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AppContext } from './context.js';
import { JOBS } from './features.js';
import { startWorker } from './jobs/worker.js';
import { MINUTE_MS, SECOND_MS } from './time.js';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Long enough for a 50 MB video on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;
/** Longer than the 60 s idle timeout of common proxies, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

async function startHttpServer(context: AppContext, app: RequestListener): Promise<Server> {
  const options = { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  const server = createServer(options, app).listen(context.config.PORT);
  await once(server, 'listening');
  return server;
}

/** Waits for requests in progress. `close` ends only the connections that are idle at the time of the call. */
async function stopHttpServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Starts the API, the job worker or both, as `PROCESS_ROLE` selects. */
export async function startService(context: AppContext, app: RequestListener) {
  const role = context.config.PROCESS_ROLE;
  const worker = role === 'api' ? null : await startWorker(context, JOBS);
  const server = role === 'worker' ? null : await startHttpServer(context, app);
  context.logger.info(
    { role, port: (server?.address() as AddressInfo | undefined)?.port },
    'Service started',
  );

  async function stopService(): Promise<void> {
    context.logger.info('Service is stopping');
    await Promise.all([server && stopHttpServer(server), worker?.stop()]);
    await context.pool.end();
    context.logger.info('Service stopped');
  }

  return { stop: stopService };
}
