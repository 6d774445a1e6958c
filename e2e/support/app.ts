import type { Browser } from '@playwright/test';
import type { PermissionStatus } from '../../src/device/types';
import type { Language } from '../../src/i18n/languages';
import type { Position, TestUser } from './api';
import { getServerUrls } from './servers';
import { createTranslate } from './translations';

export interface AppOptions {
  /** Without a user, the app is a fresh install. */
  user?: TestUser;
  language?: Language;
  mode?: 'buyer' | 'partner';
  /** Default: the demo city. */
  position?: Position;
  /** Each defaults to 'granted' for a signed-in user and 'undetermined' on a fresh install. */
  permissions?: Record<string, PermissionStatus>;
  /** A deep link such as `/coupons/<id>`. */
  path?: string;
  viewport?: { width: number; height: number };
  timezoneId?: string;
  reducedMotion?: 'reduce' | 'no-preference';
}

export type App = Awaited<ReturnType<typeof createApp>>;

/** The localStorage entries that the app and the stand-ins in dev/browser read at start. */
async function getInitialStorage({
  user,
  language = 'en',
  mode = 'buyer',
  position,
  permissions,
}: AppOptions) {
  const storage: Record<string, string> = { 'dev:apiUrl': getServerUrls().apiUrl };
  if (position) storage['dev:position'] = JSON.stringify(position);
  const defaultPermissions = user ? { location: 'granted', camera: 'granted' } : {};
  for (const [name, status] of Object.entries({ ...defaultPermissions, ...permissions })) {
    storage[`dev:permission:${name}`] = status;
  }
  if (user) {
    storage['dev:token'] = user.token;
    storage['account:user'] = JSON.stringify(await user.patch('/me', { locale: language }));
    storage['account:mode'] = JSON.stringify(mode);
  }
  storage['device:language'] = JSON.stringify(language);
  return Object.entries(storage).map(([name, value]) => ({ name, value }));
}

/** Prepares one phone. Nothing loads until `start()`. */
export async function createApp(browser: Browser, options: AppOptions = {}) {
  const { appUrl } = getServerUrls();
  const context = await browser.newContext({
    viewport: options.viewport ?? { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: options.timezoneId ?? 'Africa/Tunis',
    reducedMotion: options.reducedMotion,
    // After an offline restart the page comes from a route, and Chromium then needs this to let it reach the API.
    permissions: ['local-network-access'],
    storageState: {
      cookies: [],
      origins: [{ origin: appUrl, localStorage: await getInitialStorage(options) }],
    },
  });
  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const t = createTranslate(options.language ?? 'en');

  async function loadApp(path = options.path ?? '/') {
    await page.goto(appUrl + path);
    await page
      .locator('#root :is([role=button], [role=tab], [role=heading])')
      .filter({ visible: true })
      .first()
      .waitFor({ timeout: 90_000 });
  }

  return {
    page,
    t,
    pageErrors,
    start: loadApp,
    /** A cold start: memory is lost, storage is kept. Works offline. */
    restart: () => loadApp('/'),
    async goOffline() {
      // A phone has the bundle installed, so the app's own files stay available.
      await context.route(`${appUrl}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
      await context.setOffline(true);
    },
    goOnline: () => context.setOffline(false),
    /** Opens a tab by its route name, such as 'Wallet' or 'PartnerCatalogue'. */
    openTab: (name: string) =>
      page
        .getByRole('tab', { name: t(`tabs.${name}`) })
        .last()
        .click(),
    /** Presses the visible button with exactly this accessible name. */
    pressButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click(),
    async scanQrCode(text: string) {
      await page.getByTestId('scanner-view').waitFor({ state: 'attached' });
      await page.evaluate((detail) => dispatchEvent(new CustomEvent('dev:scan', { detail })), text);
    },
    /** Runs `openPicker`, and answers the file picker that it opens with `filePaths`. */
    async pickFiles(openPicker: () => Promise<unknown>, filePaths: string[]) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await fileChooser.setFiles(filePaths);
    },
    async close() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    },
  };
}
