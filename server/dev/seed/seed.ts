import { refreshInsights } from '../../src/analytics/insights.js';
import { insertInvoices } from '../../src/billing/invoice-queries.js';
import { saveCard } from '../../src/billing/payments.js';
import { setCampaignState } from '../../src/campaigns/lifecycle.js';
import type { AppContext } from '../../src/context.js';
import { executeStatement } from '../../src/database/query.js';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import { findUserByEmail } from '../../src/users/queries.js';
import { DEMO_ACCOUNTS } from './accounts.js';
import { DEMO_BRANDS, type DemoBrandKey } from './brands.js';
import { DEMO_CAMPAIGNS, type DemoCampaign } from './campaigns.js';
import { HISTORY_DAY_COUNT, seedActivity } from './seed-activity.js';
import { seedList } from './seed-list.js';
import { seedBrand, seedCampaign } from './seed-partners.js';

async function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value, key: Key, index: number) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const entries = (Object.entries(record) as [Key, Value][]).map(async ([key, value], index) => [
    key,
    await mapValue(value, key, index),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

function getOwnerEmail(brandKey: DemoBrandKey): string {
  return brandKey === 'jasmin' ? DEMO_ACCOUNTS.owner : `${brandKey}@perkade.example`;
}

/** Builds the demo city, with three weeks of history, through the same functions that the routes call. */
export async function seedDemoDataOnce(context: AppContext): Promise<void> {
  const { pool } = context;
  if (await findUserByEmail(pool, getOwnerEmail('ble'))) return;
  const now = context.clock.getNow();
  const openedAt = addMilliseconds(now, -(HISTORY_DAY_COUNT + 1) * DAY_MS);

  const brands = await mapValues(DEMO_BRANDS, (brand, key) =>
    seedBrand(context, brand, getOwnerEmail(key), openedAt),
  );
  const campaigns = await mapValues(DEMO_CAMPAIGNS, (campaign: DemoCampaign, _key, index) =>
    seedCampaign(context, campaign, brands[campaign.brandKey], addMilliseconds(openedAt, -index)),
  );
  const ownerIdsByBrandId = new Map(Object.values(brands).map(({ id, ownerId }) => [id, ownerId]));
  await seedActivity({ context, campaigns, ownerIdsByBrandId });
  await seedList(pool, now);

  await setCampaignState({ pool, campaignId: campaigns.paused.id, now }, 'paused');
  await setCampaignState({ pool, campaignId: campaigns.ended.id, now }, 'ended');
  await refreshInsights(pool, now);
  await insertInvoices(
    pool,
    brands.jasmin.id,
    addMilliseconds(now, -14 * DAY_MS),
    addMilliseconds(now, -14 * DAY_MS),
  );
  // Without a card, the oldest charge would block publishing ten days after seeding.
  await saveCard(context, brands.jasmin.id, `fake_visa_4242_12_${now.getFullYear() + 3}`);
  await executeStatement(pool, 'UPDATE campaign_daily_stats SET view_count = play_count * 3');
  await executeStatement(
    pool,
    'INSERT INTO staff_members (store_id, email, invited_at) VALUES ($1, $2, $3)',
    [brands.jasmin.storeIds[0], DEMO_ACCOUNTS.staff, openedAt],
  );
}
