import { readFile } from 'node:fs/promises';
import { createBrand } from '../support/api';
import { CARD_NUMBERS, createChargedBrand, openCardForm, submitCard } from '../support/billing';
import {
  createRequestScenes,
  failRequests,
  keepScrolledIntoView,
  stallRequests,
  stubResponse,
  type Scene,
  type SceneContext,
} from '../support/scenes';

async function openBilling(app: SceneContext) {
  await app.openTab('Billing');
  await app.page.getByText(app.t('billing:balance.accrued'), { exact: true }).waitFor();
}

async function pressInvoiceRow(app: SceneContext) {
  const { items } = await app.user?.get('/billing/invoices');
  await openBilling(app);
  await app.pressButton(new RegExp(app.t('billing:invoice.title', { number: items[0].number })));
}

async function openInvoice(app: SceneContext) {
  await pressInvoiceRow(app);
  await app.page.getByRole('button', { name: app.t('billing:invoice.share') }).waitFor();
}

/** Replaces the app with the page that a phone converts to a PDF. */
async function openInvoiceDocument(app: SceneContext) {
  await openInvoice(app);
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(app.t('billing:invoice.share')),
  ]);
  await app.page.goto('about:blank');
  await app.page.setContent(await readFile(await download.path(), 'utf8'));
}

function createCardScene(name: string, number: string, expiry?: string): Scene {
  return {
    name,
    run: async (app) => {
      await openBilling(app);
      await openCardForm(app);
      await submitCard(app, number, expiry);
      await app.page.getByRole('alert').last().waitFor();
    },
  };
}

/** Uses a new brand whose one charge is `dayCount` days old. With `cardToken`, it is invoiced and charged. */
function createChargedScene(scene: Scene, dayCount: number, cardToken?: string): Scene {
  return {
    ...scene,
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => {
      if (!user) return;
      await createChargedBrand(user, dayCount);
      if (!cardToken) return;
      await user.post('/billing/invoices');
      await user.post('/billing/card', { token: cardToken });
    },
  };
}

const ownerScenes: Scene[] = [
  { name: 'overview', run: openBilling },
  {
    name: 'coming-soon',
    run: async (app) => {
      await openBilling(app);
      await keepScrolledIntoView(app.page.getByText(app.t('billing:comingSoon.booking')));
    },
  },
  { name: 'invoice', run: openInvoice },
  ...createRequestScenes({ name: 'invoice', run: pressInvoiceRow }, /^\/billing\/invoices\/[^/]+$/),
  { name: 'invoice-offline', run: (app) => openInvoice(app).then(app.goOffline) },
  { name: 'invoice-document', run: openInvoiceDocument },
  {
    name: 'loading',
    prepare: ({ page }) => stallRequests(page, '/billing'),
    run: (app) => app.openTab('Billing'),
  },
  {
    name: 'error',
    prepare: ({ page }) => failRequests(page, '/billing'),
    run: (app) => app.openTab('Billing'),
  },
  { name: 'offline', run: (app) => openBilling(app).then(app.goOffline) },
];

export const scenes: Scene[] = [
  ...ownerScenes.map((scene): Scene => ({ ...scene, account: 'owner' })),
  {
    name: 'empty',
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => user && createBrand(user),
    run: openBilling,
  },
  {
    name: 'no-processor',
    account: 'new',
    mode: 'partner',
    prepare: async ({ page, user }) => {
      if (!user) return;
      await createChargedBrand(user, 1);
      await stubResponse(page, /^\/billing$/, {
        ...(await user.get('/billing')),
        acceptsCards: false,
        paymentInstructions: 'IBAN TN59 1000 6035 1835 9847 8831',
        operatorContact: 'billing@example.com',
      });
    },
    run: openBilling,
  },
  createChargedScene(
    { name: 'warning-on-campaigns', run: ({ page }) => page.getByRole('alert').waitFor() },
    25,
  ),
  createChargedScene({ name: 'warning', run: openBilling }, 25),
  createChargedScene({ name: 'declined', run: openBilling }, 1, 'fake_visa_0341_12_2045'),
  createChargedScene({ name: 'blocked', run: openBilling }, 31),
  createChargedScene({ name: 'card', run: (app) => openBilling(app).then(() => openCardForm(app)) }, 1),
  createChargedScene(createCardScene('card-invalid', '4242424212345678', '0120'), 1),
  createChargedScene(createCardScene('card-declined', CARD_NUMBERS.declined), 1),
  createChargedScene({ name: 'invoice-declined', run: openInvoice }, 1, 'fake_visa_0341_12_2045'),
  createChargedScene(
    {
      name: 'invoice-unpaid',
      run: async (app) => app.user?.post('/billing/invoices').then(() => openInvoice(app)),
    },
    1,
  ),
];
