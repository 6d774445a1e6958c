import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { createApp, type App, type AppOptions } from './app';

export * from './api';
export * from './signUp';
export type { App };
export { expect };

/** `openApp` starts one phone per call. A test fails if any of them had an uncaught error. */
export const test = baseTest.extend<{ openApp: (options?: AppOptions) => Promise<App> }>({
  openApp: async ({ browser }, use) => {
    const apps: App[] = [];
    await use(async (options) => {
      const app = await createApp(browser, options);
      apps.push(app);
      await app.start();
      return app;
    });
    await Promise.all(apps.map((app) => app.close()));
    expect(apps.flatMap((app) => app.pageErrors)).toEqual([]);
  },
});

/** Longer than the entrance animation of the last row of a list. */
const FADE_IN_MS = 1500;

async function runAxe(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/**
 * axe's serious and critical findings on the current screen, each as "rule: element". Text that is still fading in
 * has a lower contrast than at rest, so a screen with findings is measured again once the fade has ended.
 */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if ((await runAxe(page)).length === 0) return [];
  await page.waitForTimeout(FADE_IN_MS);
  return runAxe(page);
}
