import {
  createRequestScenes,
  failRequests,
  keepScrolledIntoView,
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

async function openRemoval(context: SceneContext) {
  await openEditor(context);
  await context.pressButton(context.t('stores:removal.action'));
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
      await context.pressButton(context.t('stores:hours.add'));
      const closingTimes = context.page.getByRole('textbox', { name: context.t('stores:hours.closesAt') });
      await closingTimes.first().fill('14:00');
      await closingTimes.last().fill('02:00');
      await closingTimes.last().blur();
      await context.page.getByRole('checkbox').nth(7).click();
      await keepScrolledIntoView(context.page.getByText(context.t('stores:hours.nextDay')), 'center');
    },
  },
  {
    name: 'new-store',
    account: 'owner',
    run: (context) => pressFirstButton(context, context.t('stores:list.add')),
  },
  {
    name: 'pin-city',
    account: 'owner',
    async run(context) {
      await openEditor(context);
      await context.pressButton(context.t('stores:pin.chooseCity'));
      const response = context.page.waitForResponse(/\/cities\?/);
      await context.page.getByRole('textbox', { name: context.t('nearby:city.search') }).fill('Sousse');
      await response;
    },
  },
  { name: 'removal', account: 'owner', run: openRemoval },
  ...createRequestScenes({ name: 'removal', account: 'owner', run: openRemoval }, /\/removal$/),
  {
    name: 'removal-last-store',
    account: 'owner',
    prepare: ({ page }) => stubResponse(page, /\/removal$/, { refusal: 'last_store' }),
    run: openRemoval,
  },
  {
    name: 'removal-refused',
    account: 'owner',
    prepare: ({ page }) =>
      stubResponse(page, /\/removal$/, {
        refusal: 'store_has_coupons',
        lastCouponExpiresAt: '2027-03-08T12:00:00Z',
      }),
    run: openRemoval,
  },
  {
    name: 'staff-removal',
    account: 'owner',
    async run(context) {
      await openStaff(context);
      await context.pressButton(new RegExp(context.t('staff:remove', { email: '.+@.+' })));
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
  {
    name: 'staff-offline',
    account: 'owner',
    async run(context) {
      await openStores(context);
      await context.page.getByRole('button', { name: context.t('stores:brand.edit') }).waitFor();
      await context.goOffline();
      await openStaff(context);
    },
  },
  ...createRequestScenes(
    {
      name: 'qr-sheet',
      account: 'owner',
      run: (context) => pressFirstButton(context, context.t('stores:list.qrSheet')),
    },
    /\/catalogue$/,
  ),
];
