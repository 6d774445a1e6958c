import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function startApi(isSeeded: boolean) {
  const probe = createServer();
  const port = await listenOnFreePort(probe);
  await once(probe.close(), 'close');

  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/e2e-main.ts', ...(isSeeded ? ['--seed'] : [])],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      env: { ...process.env, PORT: String(port) },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null)
      throw new Error(`server/dev/e2e-main.ts exited with code ${child.exitCode}.`);
    await delay(200);
  }
  return { url, stop: () => (child.kill('SIGTERM'), exit) };
}

async function startApp() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'perkade-web-'));
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const server = createServer(async (request, response) => {
    const requestedPath = path.join(
      outputDirectory,
      new URL(request.url ?? '/', 'http://localhost').pathname,
    );
    const isFile = existsSync(requestedPath) && statSync(requestedPath).isFile();
    const filePath = isFile ? requestedPath : path.join(outputDirectory, 'index.html');
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    response.end(await readFile(filePath));
  });
  const url = `http://127.0.0.1:${await listenOnFreePort(server)}`;
  return { url, stop: () => (server.close(), rm(outputDirectory, { recursive: true })) };
}

/**
 * Sets E2E_APP_URL and E2E_API_URL, starting each server whose variable is not already set.
 * Returns the function that stops the servers that it started.
 */
export async function startServers({ isSeeded }: { isSeeded: boolean }): Promise<() => Promise<void>> {
  const app = process.env.E2E_APP_URL ? undefined : await startApp();
  const api = process.env.E2E_API_URL ? undefined : await startApi(isSeeded);
  process.env.E2E_APP_URL ??= app?.url;
  process.env.E2E_API_URL ??= api?.url;
  return async () => {
    await Promise.all([app?.stop(), api?.stop()]);
  };
}

export function getServerUrls(): { appUrl: string; apiUrl: string } {
  const appUrl = process.env.E2E_APP_URL;
  const apiUrl = process.env.E2E_API_URL;
  if (!appUrl || !apiUrl)
    throw new Error('E2E_APP_URL and E2E_API_URL are not set; call startServers() first.');
  return { appUrl, apiUrl };
}
