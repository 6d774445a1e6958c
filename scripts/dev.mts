import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { parseEnv } from 'node:util';

const SETTINGS_FILE = 'server/.env';
const fileSettings = existsSync(SETTINGS_FILE) ? parseEnv(readFileSync(SETTINGS_FILE, 'utf8')) : {};
const settings: Record<string, string | undefined> = { ...fileSettings, ...process.env };
const apiPort = settings.PORT ?? '4000';
const metroPort = settings.METRO_PORT ?? '8081';
const apiUrl = `http://localhost:${apiPort}`;
const children: ChildProcess[] = [];

function stopAll(exitCode: number): never {
  for (const child of children) child.kill('SIGTERM');
  process.exit(exitCode);
}

/** The first child that exits stops the others. */
function startChild(args: string[], options: Parameters<typeof spawn>[2]): void {
  const child = spawn(process.execPath, args, options);
  child.on('exit', (exitCode) => stopAll(exitCode ?? 1));
  children.push(child);
}

async function waitForDemoAccounts(): Promise<{ role: string; email: string }[]> {
  for (;;) {
    const response = await fetch(`${apiUrl}/dev/demo-accounts`).catch(() => null);
    if (response?.ok) return response.json();
    await delay(250);
  }
}

if (!existsSync('server/node_modules')) {
  console.error('The server packages are not installed. Run: npm ci --prefix server');
  process.exit(1);
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));

// Not in watch mode: a watcher outlives a configuration error, and this script would wait indefinitely.
startChild(['--import', 'tsx', 'dev/main.ts'], {
  cwd: 'server',
  env: { ...settings, PORT: apiPort },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const demoAccounts = await waitForDemoAccounts();

console.info(`
Perkade
  Browser preview  http://localhost:${metroPort}
  Phone            scan the QR code below with Expo Go, on the same network
  API              ${apiUrl}
  Demo logins      one tap on the first screen; sign-in codes are printed here
${demoAccounts.map(({ role, email }) => `    ${role.padEnd(15)}${email}`).join('\n')}
`);

// Expo keeps the terminal, because it prints its QR code only to one.
startChild(['node_modules/expo/bin/cli', 'start', './dev', '--port', metroPort], {
  env: {
    ...process.env,
    EXPO_PUBLIC_API_PORT: apiPort,
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  },
  stdio: 'inherit',
});
