import {
  createRequestScenes,
  failRequests,
  stallRequests,
  stubResponse,
  type Scene,
  type SceneContext,
} from '../support/scenes';

const STORE_LIST_PATH = /^\/brands\/[^/]+\/stores$/;
const openStores = ({ openTab }: SceneContext) => openTab('Stores');

async function pressFirstButton({ page, openTab }: SceneContext, pattern: string) {
  await openTab('Stores');
  await page
    .getByRole('button', { name: new RegExp(`^${pattern}$`) })
    .first()
    .click();
}

async function openEditor(context: SceneContext) {
  const { stores } = await context.user?.get('/me/partner');
  await pressFirstButton(context, context.t('stores:list.edit', { store: stores[0].name }));
}

const openStaff = (context: SceneContext) =>
  pressFirstButton(context, context.t('stores:list.staff', { value: '\\d+' }));

export const scenes: Scene[] = [
  { name: 'brand-setup', account: 'new', mode: 'partner' },
  {
    name: 'brand-setup-invalid',
    account: 'new',
    mode: 'partner',
    permissions: { location: 'denied' },
    run: ({ t, pressButton }) => pressButton(t('stores:setup.submit')),
  },
  { name: 'list', account: 'owner', run: openStores },
  {
    name: 'loading',
    account: 'owner',
    prepare: ({ page }) => stallRequests(page, STORE_LIST_PATH),
    run: openStores,
  },
  {
    name: 'error',
    account: 'owner',
    prepare: ({ page }) => failRequests(page, STORE_LIST_PATH),
    run: openStores,
  },
  {
    name: 'offline',
    account: 'owner',
    async run({ page, t, openTab, goOffline }) {
      await openTab('Stores');
      await page.getByRole('button', { name: t('stores:brand.edit') }).waitFor();
      await goOffline();
    },
  },
  {
    name: 'brand-editor',
    account: 'owner',
    run: (context) => pressFirstButton(context, `.*${context.t('stores:brand.edit')}.*`),
  },
  { name: 'editor', account: 'owner', run: openEditor },
  ...createRequestScenes({ name: 'editor', account: 'owner', run: openEditor }, /^\/stores\/[^/]+$/),
  {
    name: 'hours',
    account: 'owner',
    async run(context) {
      await openEditor(context);
      await context.page
        .getByRole('checkbox')
        .first()
        .evaluate((weekday) => weekday.scrollIntoView());
    },
  },
  {
    name: 'removal',
    account: 'owner',
    async run(context) {
      await openEditor(context);
      await context.pressButton(context.t('stores:removal.action'));
    },
  },
  { name: 'staff', account: 'owner', run: openStaff },
  ...createRequestScenes({ name: 'staff', account: 'owner', run: openStaff }, /\/staff$/),
  {
    name: 'staff-empty',
    account: 'owner',
    prepare: ({ page }) => stubResponse(page, /\/staff$/),
    run: openStaff,
  },
];
