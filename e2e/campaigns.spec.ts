import {
  createBrand,
  createDraftCampaign,
  createLiveCampaign,
  createUser,
  expect,
  test,
  winCoupon,
  type App,
} from './support';
import { getBuilderField, publishDraft } from './support/builder';

async function createPartner() {
  const owner = await createUser();
  return { owner, brand: await createBrand(owner) };
}

/** A row's name starts with the campaign's title and status. */
function getRow({ page }: App, name: string) {
  return page.getByRole('button', { name });
}

test('filters the list by status', async ({ openApp }) => {
  const { owner, brand } = await createPartner();
  await createLiveCampaign(owner, brand, { title: 'Morning spin' });
  await createDraftCampaign(owner, brand, { title: 'Evening spin' });
  const app = await openApp({ user: owner, mode: 'partner' });
  await expect(getRow(app, 'Morning spin, Live')).toBeVisible();

  await app.page.getByRole('radio', { name: app.t('campaigns:statuses.draft') }).click();

  await expect(getRow(app, 'Evening spin, Draft')).toBeVisible();
  await expect(getRow(app, 'Morning spin')).toBeHidden();
});

test('shows a new win on returning to the Campaigns tab', async ({ openApp }) => {
  const { owner, brand } = await createPartner();
  const campaign = await createLiveCampaign(owner, brand);
  const app = await openApp({ user: owner, mode: 'partner' });
  await expect(getRow(app, campaign.title)).toHaveAccessibleName(/0 of 10 won/);
  await app.openTab('Billing');
  await winCoupon(await createUser(), campaign);

  await app.openTab('Campaigns');

  await expect(getRow(app, campaign.title)).toHaveAccessibleName(/1 of 10 won/);
});

test('pauses and resumes a campaign', async ({ openApp }) => {
  const { owner, brand } = await createPartner();
  const campaign = await createLiveCampaign(owner, brand);
  const app = await openApp({ user: owner, mode: 'partner' });

  await getRow(app, `${campaign.title}, Live`).click();
  await app.pressButton(app.t('campaigns:actions.pause'));
  await app.pressButton(app.t('back'));
  await getRow(app, `${campaign.title}, Paused`).click();
  await app.pressButton(app.t('campaigns:actions.resume'));
  await app.pressButton(app.t('back'));

  await expect(getRow(app, `${campaign.title}, Live`)).toBeVisible();
});

test('ends a campaign only after a confirmation', async ({ openApp }) => {
  const { owner, brand } = await createPartner();
  const campaign = await createLiveCampaign(owner, brand);
  const app = await openApp({ user: owner, mode: 'partner' });
  await getRow(app, campaign.title).click();

  await app.pressButton(app.t('campaigns:actions.end'));
  await app.page.getByText(app.t('campaigns:confirm.end.title')).waitFor();
  expect(await owner.get(`/campaigns/${campaign.id}`)).toMatchObject({ status: 'live' });
  await app.pressButton(app.t('campaigns:actions.end'));
  await app.pressButton(app.t('back'));

  await expect(getRow(app, `${campaign.title}, Ended`)).toBeVisible();
});

test('added stock makes a sold-out campaign live again', async ({ openApp }) => {
  const { owner, brand } = await createPartner();
  const campaign = await createLiveCampaign(owner, brand, { stockTotal: 1 });
  await winCoupon(await createUser(), campaign);
  const app = await openApp({ user: owner, mode: 'partner' });
  await getRow(app, `${campaign.title}, Ended`).click();

  await app.pressButton(app.t('campaigns:actions.addStock'));
  await app.page.getByRole('textbox', { name: app.t('campaigns:stock.label') }).fill('9');
  await app.pressButton(app.t('campaigns:stock.confirm'));
  await app.pressButton(app.t('back'));

  await expect(getRow(app, `${campaign.title}, Live`)).toHaveAccessibleName(/1 of 10 won/);
});

test('edits the title and the end date of a live campaign', async ({ openApp }) => {
  const { owner, brand } = await createPartner();
  const campaign = await createLiveCampaign(owner, brand);
  const app = await openApp({ user: owner, mode: 'partner' });
  await getRow(app, campaign.title).click();

  await app.pressButton(app.t('edit'));
  await getBuilderField(app, 'copy.title').fill('Spin all month');
  await app.page.getByRole('radio', { name: app.t('builder:schedule.oneMonth') }).click();
  await app.pressButton(app.t('save'));
  await app.pressButton(app.t('back'));

  await expect(getRow(app, 'Spin all month, Live')).toBeVisible();
  expect(Date.parse((await owner.get(`/campaigns/${campaign.id}`)).endAt)).toBeGreaterThan(
    Date.parse(campaign.endAt),
  );
});

test('duplicates a campaign and publishes the copy', async ({ openApp }) => {
  const { owner, brand } = await createPartner();
  const campaign = await createLiveCampaign(owner, brand);
  const app = await openApp({ user: owner, mode: 'partner' });
  await getRow(app, campaign.title).click();

  await app.pressButton(app.t('campaigns:actions.duplicate'));
  await publishDraft(app);
  await app.pressButton(app.t('done'));

  await expect(getRow(app, `${campaign.title}, Live`)).toHaveCount(2);
});

test('deletes a draft', async ({ openApp }) => {
  const { owner, brand } = await createPartner();
  const draft = await createDraftCampaign(owner, brand);
  const app = await openApp({ user: owner, mode: 'partner' });
  await getRow(app, draft.title).click();

  await app.pressButton(app.t('campaigns:actions.delete'));
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.t('campaigns:actions.delete') })
    .click();

  await expect(app.page.getByText(app.t('campaigns:empty.title'))).toBeVisible();
});
