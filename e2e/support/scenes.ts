import type { Locator, Page, Route } from '@playwright/test';
import type { TestUser } from './api';
import type { App, AppOptions } from './app';
import { getServerUrls } from './servers';

type SceneOptions = Pick<AppOptions, 'mode' | 'position' | 'permissions' | 'path'>;

export interface SceneContext extends App {
  /** The signed-in user's API client. Undefined for a signed-out scene. */
  user: TestUser | undefined;
}

/** One picture of the screenshot tour. Each file in e2e/screenshots exports `scenes: Scene[]`. */
export interface Scene extends SceneOptions {
  name: string;
  /** A demo account (default 'buyer'), a new empty account, or nobody. 'owner' and 'staff' start in Partner mode. */
  account?: 'buyer' | 'owner' | 'staff' | 'new' | 'signedOut';
  /** Runs before the app starts: create data, or call `stallRequests`, `failRequests` or `stubResponse`. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  /** Runs after the app starts, and leaves the screen in the state to capture. Find controls with `t`. */
  run?: (context: SceneContext) => Promise<unknown>;
}

/** A well-formed id that no record has. */
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** The offline state of a screen that has no stored data: `open` runs without a connection. */
export function createOfflineRun(open: (context: SceneContext) => Promise<unknown>) {
  return async (context: SceneContext) => {
    await context.goOffline();
    await open(context);
  };
}

/** Repeats the scroll, because the runner resizes the window after the scene has run. */
export function keepScrolledIntoView(locator: Locator, block: ScrollLogicalPosition = 'start') {
  return locator.evaluate(
    (element, position) => void setInterval(() => element.scrollIntoView({ block: position }), 100),
    block,
  );
}

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** `path` is the start of an API path, or a pattern for the whole path. */
async function interceptRequests(page: Page, path: string | RegExp, handler: (route: Route) => unknown) {
  const { apiUrl } = getServerUrls();
  await page.route(
    (url) =>
      url.origin === apiUrl &&
      (typeof path === 'string' ? url.pathname.startsWith(path) : path.test(url.pathname)),
    handler,
  );
}

/** The loading state: matching requests get no answer. */
export function stallRequests(page: Page, path: string | RegExp) {
  return interceptRequests(page, path, () => undefined);
}

/** The error state. The default status is one that the app does not retry. */
export function failRequests(page: Page, path: string | RegExp, problem: object = {}) {
  const json = { status: 400, code: 'internal_error', detail: 'Simulated failure.', ...problem };
  return interceptRequests(page, path, (route) =>
    route.fulfill({ status: json.status, json, headers: CORS_HEADERS }),
  );
}

/** The loading and error states of the screen that `scene` opens, which loads from `path`. */
export function createRequestScenes(scene: Scene, path: string | RegExp): Scene[] {
  return [
    { ...scene, name: `${scene.name}-loading`, prepare: ({ page }) => stallRequests(page, path) },
    { ...scene, name: `${scene.name}-error`, prepare: ({ page }) => failRequests(page, path) },
  ];
}

/** Answers matching requests with `json`; by default an empty list. */
export function stubResponse(
  page: Page,
  path: string | RegExp,
  json: unknown = { items: [], nextCursor: null },
) {
  return interceptRequests(page, path, (route) => route.fulfill({ json, headers: CORS_HEADERS }));
}
