import { readFile } from 'node:fs/promises';
import { createDraftCampaign, createUser, expect, findAccessibilityViolations, test } from './support';
import { CARD_NUMBERS, createChargedBrand, openCardForm, submitCard } from './support/billing';

test('the 30-day block stops publishing, and a card lifts it', async ({ openApp }) => {
  const owner = await createUser();
  const draft = await createDraftCampaign(owner, await createChargedBrand(owner, 31));
  await expect(owner.post(`/campaigns/${draft.id}/publish`)).rejects.toThrow('payment_overdue');
  const app = await openApp({ user: owner, mode: 'partner' });
  const blockNotice = app.page.getByText(app.t('billing:standing.blocked'));
  await expect(blockNotice).toBeVisible();

  await app.pressButton('Billing');
  await app.pressButton('Add a card');
  await submitCard(app, CARD_NUMBERS.accepted);

  await expect(app.page.getByText('visa •••• 4242')).toBeVisible();
  await expect(blockNotice).toHaveCount(0);
  expect(await owner.post(`/campaigns/${draft.id}/publish`)).toMatchObject({ status: 'live' });
});

test('a declined card can be corrected, and neither number leaves the form', async ({ openApp }) => {
  const owner = await createUser();
  await createChargedBrand(owner, 1);
  const app = await openApp({ user: owner, mode: 'partner' });
  const outputs: string[] = [];
  app.page.on('request', (request) => outputs.push(`${request.url()} ${request.postData()}`));
  app.page.on('console', (message) => outputs.push(message.text()));
  await app.openTab('Billing');
  await openCardForm(app);

  await submitCard(app, CARD_NUMBERS.declined);
  await expect(app.page.getByText(app.t('billing:errors.card_declined'))).toBeVisible();
  await submitCard(app, CARD_NUMBERS.accepted);

  await expect(app.page.getByText('visa •••• 4242')).toBeVisible();
  outputs.push(await app.page.evaluate(() => JSON.stringify(localStorage)));
  expect(outputs.filter((output) => /(4242\W?){4}|4000\W?(0000\W?){2}0002/.test(output))).toEqual([]);
});

test('a failed payment is reported, and another card settles the invoice', async ({ openApp }) => {
  const owner = await createUser();
  await createChargedBrand(owner, 1);
  const app = await openApp({ user: owner, mode: 'partner' });
  await app.openTab('Billing');
  await app.pressButton('Invoice now');
  await app.page.getByRole('button', { name: 'Share as PDF' }).waitFor();
  await openCardForm(app);

  await submitCard(app, CARD_NUMBERS.failsPayments);
  await app.pressButton('Retry payment');
  await expect(app.page.getByText(app.t('billing:errors.payment_declined'))).toBeVisible();
  await app.pressButton(/Replace card/);
  await submitCard(app, CARD_NUMBERS.accepted);

  await expect(app.page.getByText('Paid on')).toBeVisible();
});

test('an invoice is shared as an itemised document', async ({ openApp }) => {
  const owner = await createUser();
  await createChargedBrand(owner, 1, { title: 'Tea <b>& cake</b>' });
  const { page, openTab, pressButton } = await openApp({ user: owner, mode: 'partner' });
  await openTab('Billing');
  await pressButton('Invoice now');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton('Share as PDF')]);

  expect(download.suggestedFilename()).toMatch(/^Perkade-\d+\.pdf/);
  const documentPage = await page.context().newPage();
  await documentPage.setContent(await readFile(await download.path(), 'utf8'));
  await expect(documentPage.getByRole('row').nth(1).getByRole('cell')).toHaveText([
    'Tea <b>& cake</b>',
    'Café Jasmin Centre',
    '1',
    /DT$/,
    /DT$/,
  ]);
});

test('Billing has no serious accessibility violation', async ({ openApp }) => {
  const owner = await createUser();
  await createChargedBrand(owner, 25);
  const { page, openTab } = await openApp({ user: owner, mode: 'partner' });
  await openTab('Billing');
  await page.getByRole('button', { name: 'Invoice now' }).waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
