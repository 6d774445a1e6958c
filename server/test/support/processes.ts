import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished, vi } from 'vitest';
import { createDevelopmentSettings } from '../../dev/settings.js';
import { createClient } from './client.js';

const WAIT_OPTIONS = { timeout: 50_000, interval: 50 };

export const waitUntil = (isDone) => vi.waitUntil(isDone, WAIT_OPTIONS);

/**
 * Starts the production entry point on the database, inbox and media directory of a test server, for one test.
 * `maxFileKilobytes` makes larger writes fail, as they do on a full disk.
 */
export async function startProcess(server, { maxFileKilobytes = 'unlimited', ...settings } = {}) {
  const { DATABASE_URL, SMTP_URL, MEDIA_DIRECTORY } = server.context.config;
  const child = spawn('bash', ['-c', `ulimit -f ${maxFileKilobytes} && exec node --import tsx src/main.ts`], {
    cwd: join(import.meta.dirname, '../..'),
    env: {
      ...process.env,
      ...createDevelopmentSettings('0'),
      DATABASE_URL,
      SMTP_URL,
      MEDIA_DIRECTORY,
      PROCESS_ROLE: 'api',
      LOG_LEVEL: 'debug',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const logs = [];
  createInterface(child.stdout).on('line', (line) => logs.push(JSON.parse(line)));

  async function stopProcess(signal = 'SIGKILL') {
    child.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }

  onTestFinished(() => stopProcess());
  const { port } = await waitUntil(() => logs.find(({ msg }) => msg === 'Service started'));
  const baseUrl = `http://127.0.0.1:${port}`;
  return {
    logs,
    stop: stopProcess,
    anonymous: createClient(baseUrl),
    createClient: (user) => createClient(baseUrl, user.token),
  };
}

/** A loopback TCP proxy in front of `targetUrl`, which a test can take away and bring back on the same port. */
export async function startProxy(targetUrl: string) {
  const { hostname, port: targetPort } = new URL(targetUrl);
  const sockets = new Set();
  const proxy = createServer((client) => {
    const upstream = connect(Number(targetPort || 5432), hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket
        .on('error', () => peer.destroy())
        .on('close', () => peer.destroy())
        .pipe(peer);
    }
  });
  const acceptConnections = (port) => once(proxy.listen(port, '127.0.0.1'), 'listening');

  function dropConnections() {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  }

  await acceptConnections(0);
  onTestFinished(dropConnections);
  const { port } = proxy.address();
  const url = Object.assign(new URL(targetUrl), { hostname: '127.0.0.1', port }).href;
  return { url, interrupt: dropConnections, restore: () => acceptConnections(port) };
}
