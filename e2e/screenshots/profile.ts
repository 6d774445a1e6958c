import { createBrand, createLiveCampaign, createUser, DEMO_POSITION, winCoupon } from '../support/api';
import {
  createOfflineRun,
  failRequests,
  keepScrolledIntoView,
  stallRequests,
  stubResponse,
  type Scene,
  type SceneContext,
} from '../support/scenes';

/** Opens Profile and presses the row whose title has translation key `key`. */
function createRowOpener(key: string) {
  return async ({ page, t, openTab }: SceneContext) => {
    await openTab('Profile');
    await page.getByRole('button', { name: t(key) }).click();
  };
}

const openEditor = createRowOpener('profile:edit.title');
const openSignOut = createRowOpener('profile:signOut.action');
const openDeletion = createRowOpener('profile:deletion.title');
const openHiddenBrands = createRowOpener('profile:hiddenBrands.title');
const openPrivacy = createRowOpener('legal:titles.privacy');

async function openReport({ page, t, user, start }: SceneContext) {
  const { items } = await user?.get(`/feed?lat=${DEMO_POSITION.lat}&lng=${DEMO_POSITION.lng}`);
  await start(`/offers/${items[0].id}`);
  await page.getByRole('button', { name: t('feed:offer.report') }).click();
}

/** Gives the scene's user a brand with two customers' coupons, and returns one of them. */
async function createCustomers({ user }: SceneContext) {
  if (!user) throw new Error('The scene has no user.');
  const brand = await createBrand(user);
  const campaign = await createLiveCampaign(user, brand);
  await winCoupon(await createUser(), campaign);
  return { storeId: brand.storeId, code: (await winCoupon(await createUser(), campaign)).code6 };
}

export const scenes: Scene[] = [
  { name: 'top', run: ({ openTab }) => openTab('Profile') },
  {
    name: 'bottom',
    async run({ page, t, openTab }) {
      await openTab('Profile');
      await keepScrolledIntoView(page.getByRole('button', { name: t('profile:signOut.action') }));
    },
  },
  { name: 'sign-out', run: openSignOut },
  { name: 'sign-out-offline', run: createOfflineRun(openSignOut) },
  { name: 'language', run: createRowOpener('profile:language') },
  { name: 'edit', run: openEditor },
  {
    name: 'edit-offline',
    run: createOfflineRun(async (context) => {
      await openEditor(context);
      await context.pressButton(context.t('save'));
    }),
  },
  {
    name: 'edit-country',
    async run(context) {
      await openEditor(context);
      await context.pressButton(new RegExp(`^${context.t('profile:edit.country')}`));
    },
  },
  {
    name: 'edit-errors',
    async run(context) {
      const { page, t, pressButton } = context;
      await openEditor(context);
      await page.getByRole('textbox', { name: t('profile:edit.displayName'), exact: true }).fill('');
      await page.getByRole('textbox', { name: t('profile:edit.handle'), exact: true }).fill('ab');
      await pressButton(t('save'));
    },
  },
  {
    name: 'hidden-brands',
    prepare: ({ page }) =>
      stubResponse(page, '/me/hidden-brands', {
        items: [
          { id: '1', name: 'Maison Blé', category: 'restaurant', logoUrl: null },
          { id: '2', name: 'صالون الياسمين', category: 'beauty', logoUrl: null },
        ],
        nextCursor: null,
      }),
    run: openHiddenBrands,
  },
  { name: 'hidden-brands-empty', account: 'new', run: openHiddenBrands },
  { name: 'hidden-brands-offline', run: createOfflineRun(openHiddenBrands) },
  { name: 'privacy', run: openPrivacy },
  {
    name: 'privacy-loading',
    prepare: ({ page }) => stallRequests(page, '/legal-documents'),
    run: openPrivacy,
  },
  { name: 'privacy-offline', run: createOfflineRun(openPrivacy) },
  { name: 'rules', run: createRowOpener('legal:titles.rules') },
  { name: 'deletion', run: openDeletion },
  {
    name: 'deletion-error',
    prepare: ({ page }) => failRequests(page, '/me/deletion-preview'),
    run: openDeletion,
  },
  { name: 'deletion-offline', run: createOfflineRun(openDeletion) },
  {
    name: 'deletion-loading',
    prepare: ({ page }) => stallRequests(page, '/me/deletion-preview'),
    run: openDeletion,
  },
  {
    name: 'deletion-confirm',
    account: 'new',
    prepare: createCustomers,
    async run(context) {
      await openDeletion(context);
      await context.pressButton(context.t('profile:deletion.action'));
    },
  },
  {
    name: 'deletion-blocked',
    account: 'new',
    prepare: async (context) => context.user?.post('/redemptions', await createCustomers(context)),
    run: openDeletion,
  },
  { name: 'report', run: openReport },
  {
    name: 'report-errors',
    async run(context) {
      await openReport(context);
      await context.pressButton(context.t('profile:report.send'));
    },
  },
  { name: 'partner-error', mode: 'partner', prepare: ({ page }) => failRequests(page, '/me/partner') },
  { name: 'partner-loading', mode: 'partner', prepare: ({ page }) => stallRequests(page, '/me/partner') },
  { name: 'privacy-error', prepare: ({ page }) => failRequests(page, '/legal-documents'), run: openPrivacy },
  {
    name: 'hidden-brands-loading',
    prepare: ({ page }) => stallRequests(page, '/me/hidden-brands'),
    run: openHiddenBrands,
  },
  {
    name: 'hidden-brands-error',
    prepare: ({ page }) => failRequests(page, '/me/hidden-brands'),
    run: openHiddenBrands,
  },
];
