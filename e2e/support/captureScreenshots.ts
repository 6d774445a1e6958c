import { chromium, type Browser } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { isLanguage, type Language } from '../../src/i18n/languages';
import { createUser, getDemoUser } from './api';
import { createApp } from './app';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';
import type { Scene } from './scenes';
import { startServers } from './servers';

const SCENE_DIRECTORY = path.resolve(__dirname, '../screenshots');
const ANIMATION_SETTLE_MS = 900;

const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    language: { type: 'string', default: 'en,ar,de,ru,zh' },
    size: { type: 'string', default: '390x844,320x568' },
    output: { type: 'string', default: 'screenshots' },
    workers: { type: 'string', default: '2' },
  },
});

/** Scene names gain their file's name as a prefix: "wallet-empty". */
async function loadScenes(): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const sceneModule: { scenes: Scene[] } = await import(
      pathToFileURL(path.join(SCENE_DIRECTORY, fileName)).href
    );
    const feature = path.parse(fileName).name;
    scenes.push(...sceneModule.scenes.map((scene) => ({ ...scene, name: `${feature}-${scene.name}` })));
  }
  return scenes.filter((scene) => new RegExp(options.scene).test(scene.name));
}

async function getSceneUser({ account = 'buyer' }: Scene) {
  if (account === 'signedOut') return undefined;
  return account === 'new' ? createUser() : getDemoUser(account);
}

function parseViewport(size: string) {
  const [width = 0, height = 0] = size.split('x').map(Number);
  return { width, height };
}

/** The scene is set up once, at the first size, and the window is then resized for the others. */
async function captureScene(browser: Browser, scene: Scene, language: Language): Promise<void> {
  const sizes = options.size.split(',');
  const user = await getSceneUser(scene);
  const mode = scene.account === 'owner' || scene.account === 'staff' ? 'partner' : 'buyer';
  const app = await createApp(browser, {
    mode,
    ...scene,
    user,
    language,
    viewport: parseViewport(sizes[0] ?? ''),
  });
  app.page.setDefaultTimeout(15_000);
  try {
    await scene.prepare?.({ ...app, user });
    await app.start();
    await scene.run?.({ ...app, user });
    console.info(`${scene.name}.${language}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`FAILED ${scene.name}.${language}`, error, ...app.pageErrors);
  }
  for (const size of sizes) {
    await app.page.setViewportSize(parseViewport(size));
    await app.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await app.page.screenshot({ path: path.join(options.output, `${scene.name}.${language}.${size}.png`) });
  }
  await app.close();
}

async function main(): Promise<void> {
  const scenes = await loadScenes();
  const stopServers = await startServers({ isSeeded: true });
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    // One language at a time: the language follows the account, and the scenes share the demo accounts.
    for (const language of options.language.split(',').filter(isLanguage)) {
      const queue = [...scenes];
      const drainQueue = async () => {
        for (let scene = queue.shift(); scene; scene = queue.shift())
          await captureScene(browser, scene, language);
      };
      await Promise.all(Array.from({ length: Number(options.workers) }, drainQueue));
    }
  } finally {
    await browser.close();
    await stopServers();
  }
}

void main();
