import { z } from 'zod';
import { MoneySchema } from '../http/schemas.js';
import { findRangeViolations } from '../http/violations.js';
import { createMoney } from '../money/currencies.js';
import { listMarketItems } from './queries.js';
import type { FormatRules } from './rules.js';

const MAX_REQUIRED_ITEM_COUNT = 12;
const MAX_DEALT_ITEM_COUNT = 24;

export const MarketConfigSchema = z
  .object({ itemCount: z.int32().nullable().default(null) })
  .meta({ id: 'MarketConfig' });

const MarketItemSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    description: z.string(),
    categoryName: z.string(),
    imageUrl: z.string().nullable(),
    price: MoneySchema,
  })
  .meta({ id: 'MarketItem' });

export const MarketChallengeSchema = z
  .object({ format: z.literal('market'), itemCount: z.int(), items: z.array(MarketItemSchema) })
  .meta({ id: 'MarketChallenge' });

export const marketRules: FormatRules<
  z.output<typeof MarketConfigSchema>,
  z.output<typeof MarketChallengeSchema>
> = {
  odds: 'fixed',
  async findViolations({ itemCount }, { database, campaignId }) {
    const items = await listMarketItems(database, campaignId, MAX_REQUIRED_ITEM_COUNT);
    return findRangeViolations('config.itemCount', itemCount, 1, items.length);
  },
  async createChallenge({ itemCount }, { database, campaignId }) {
    const rows = await listMarketItems(database, campaignId, MAX_DEALT_ITEM_COUNT);
    const items = rows.map(({ priceMinor, currency, ...item }) => ({
      ...item,
      price: createMoney(priceMinor, currency),
    }));
    // Items removed after publishing must not make the moment impossible.
    return { format: 'market', itemCount: Math.min(itemCount ?? 0, items.length), items };
  },
  findLossReason({ challenge, answers: { itemIds = [] } }) {
    const openedItems = challenge.items.filter(({ id }) => itemIds.includes(id));
    return openedItems.length >= challenge.itemCount ? null : 'incomplete';
  },
};
