import type { Scene, SceneContext } from '../support/scenes';
import { getServerUrls } from '../support/servers';

/** Leaves the app for one of the server's public pages, in the language of the scene's account. */
async function openPage({ page, user }: SceneContext, path: string) {
  const { locale } = await user?.get('/me');
  await page.goto(`${getServerUrls().apiUrl}${path}${path.includes('?') ? '&' : '?'}lang=${locale}`);
}

async function openCatalogue(context: SceneContext, query = '') {
  const { stores } = await context.user?.get('/me/partner');
  const { store } = await context.user?.get(`/stores/${stores[0].id}/catalogue`);
  await openPage(context, `/c/${store.qrSlug}${query}`);
}

export const scenes: Scene[] = [
  { name: 'catalogue', account: 'owner', run: openCatalogue },
  { name: 'catalogue-no-matches', account: 'owner', run: (context) => openCatalogue(context, '?query=Qqqq') },
  { name: 'catalogue-unknown', run: (context) => openPage(context, '/c/000000000000') },
  { name: 'privacy', run: (context) => openPage(context, '/privacy') },
  { name: 'rules', run: (context) => openPage(context, '/contest-rules') },
  { name: 'deletion', run: (context) => openPage(context, '/delete-account') },
];
