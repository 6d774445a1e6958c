import { STOCK_LEFT_JOIN } from '../campaigns/queries.js';
import type { RewardInput } from '../campaigns/reward.js';
import { queryOptionalRow, queryRows, type Database } from '../database/query.js';
import type { Category } from '../http/schemas.js';
import type { Currency } from '../money/currencies.js';
import { SEARCH_RADIUS_METERS } from '../regions/distance.js';
import { buildNearestStoresScan } from '../regions/queries.js';
import type { FeedCursor, Offer, OfferCard } from './schemas.js';

// In every query of this file $1 is the current time and $2 is the caller's email hash.

export interface SummaryRow extends Pick<
  Offer,
  | 'id'
  | 'format'
  | 'title'
  | 'mediaUrl'
  | 'durationSec'
  | 'stockLeft'
  | 'stockTotal'
  | 'nextPlayAt'
  | 'resumableUntil'
> {
  reward: RewardInput;
  currency: Currency;
  brandId: string;
  brandName: string;
  brandCategory: Category;
  brandLogoUrl: string | null;
}

export interface CardRow extends SummaryRow, Pick<OfferCard, 'storeId' | 'isOpenNow'> {
  rankGroup: number;
  chordMeters: number;
  ageRank: number;
}

type OfferRow = SummaryRow & Omit<Offer, keyof SummaryRow | 'brand'>;

// The defaults apply only to the owner's preview of a draft, which has no stock rows yet.
const SUMMARY_COLUMNS = `campaigns.id, format, title, media_url, duration_sec, reward, campaigns.currency, stock_total,
  coalesce(stock_left, stock_total) AS stock_left,
  brands.id AS brand_id, brands.name AS brand_name, brands.category AS brand_category, logo_url AS brand_logo_url,
  next_play_at,
  (SELECT deadline_at FROM plays WHERE id = play_id AND result IS NULL AND deadline_at > $1) AS resumable_until`;

const SUMMARY_JOINS = `JOIN brands ON brands.id = campaigns.brand_id
  ${STOCK_LEFT_JOIN}
  LEFT JOIN play_cooldowns ON email_hash = $2 AND play_cooldowns.campaign_id = campaigns.id AND next_play_at > $1`;

const IS_LIVE = `state = 'published' AND start_at <= $1 AND end_at > $1
  AND EXISTS (SELECT FROM campaign_stock WHERE campaign_id = campaigns.id AND remaining_count > 0 OFFSET 0)`;

/** Ascends from the newest campaign, so that the whole sort key ascends. */
const AGE_RANK = `(-1000 * date_part('epoch', published_at))::bigint`;

/** Selects the cards for `ranked (rank_group, chord_meters, age_rank, campaign_id, store_id)`. */
const SELECT_RANKED_CARDS = `
  SELECT ${SUMMARY_COLUMNS}, rank_group, chord_meters, age_rank, store_id,
    is_open_at(open_minutes, $1 AT TIME ZONE stores.time_zone) AS is_open_now
  FROM ranked
  JOIN campaigns ON campaigns.id = ranked.campaign_id
  JOIN stores ON stores.id = store_id
  ${SUMMARY_JOINS}
  ORDER BY rank_group, chord_meters, age_rank, campaigns.id`;

// The feed queries also take $3 the user id, $4 the category, $5 to $8 the cursor and $9 the limit.

const IS_OPEN_STORE_IN_CATEGORY = 'closed_at IS NULL AND ($4::text IS NULL OR category = $4)';

const IS_SHOWN_IN_GROUP_ONE = `campaigns.brand_id <> ALL (ARRAY(
  SELECT brand_id FROM visits WHERE user_id = $3 UNION ALL SELECT brand_id FROM hidden_brands WHERE user_id = $3
))`;

function buildCursorCondition(rankGroup: number, chordMeters: string): string {
  return `(${rankGroup}, ${chordMeters}, ${AGE_RANK}, campaigns.id) > ($5::integer, $6::float8, $7::bigint, $8::uuid)`;
}

/** Group 0 holds the campaigns of visited brands, anywhere. `otherCampaigns` selects group 1. */
function buildFeedQuery(chordMeters: string, otherCampaigns: string): string {
  return `
    WITH ranked AS (
      SELECT 0 AS rank_group, chord_meters, ${AGE_RANK} AS age_rank, campaigns.id AS campaign_id, store_id
      FROM campaigns
      CROSS JOIN LATERAL (
        SELECT store_id, ${chordMeters} AS chord_meters
        FROM campaign_stores JOIN stores ON stores.id = store_id
        WHERE campaign_id = campaigns.id AND ${IS_OPEN_STORE_IN_CATEGORY}
        ORDER BY chord_meters, store_id LIMIT 1
      ) AS nearest
      WHERE brand_id = ANY (ARRAY(
          SELECT brand_id FROM visits WHERE user_id = $3 EXCEPT SELECT brand_id FROM hidden_brands WHERE user_id = $3
        ))
        AND ${IS_LIVE} AND ${buildCursorCondition(0, 'chord_meters')}
      UNION ALL (${otherCampaigns})
      ORDER BY rank_group, chord_meters, age_rank, campaign_id LIMIT $9
    )
    ${SELECT_RANKED_CARDS}`;
}

const POSITION = '(SELECT to_earth_point($10, $11))';

// The scan stops when the page is full. Every filter is inside it, or pages would come back short. A campaign is
// listed at its nearest store only. OFFSET 0 keeps a subquery as one index lookup per row.
const NEARBY_FEED_QUERY = buildFeedQuery(
  `earth_point <-> ${POSITION}`,
  `SELECT 1, chord_meters, age_rank, campaign_id, nearby.id
   FROM (${buildNearestStoresScan('$10', '$11')}) AS nearby
   CROSS JOIN LATERAL (
     SELECT campaign_id, ${AGE_RANK} AS age_rank FROM campaign_stores JOIN campaigns ON campaigns.id = campaign_id
     WHERE store_id = nearby.id AND ${IS_LIVE} AND ${IS_SHOWN_IN_GROUP_ONE} AND ${buildCursorCondition(1, 'chord_meters')}
       AND NOT EXISTS (
         SELECT FROM campaign_stores JOIN stores ON stores.id = store_id
         WHERE campaign_id = campaigns.id AND store_id <> nearby.id AND ${IS_OPEN_STORE_IN_CATEGORY}
           AND (earth_point <-> ${POSITION}, store_id) < (chord_meters, nearby.id)
         OFFSET 0
       )
     OFFSET 0
   ) AS listed
   WHERE chord_meters BETWEEN (CASE WHEN $5 = 1 THEN $6 ELSE 0 END) AND ${SEARCH_RADIUS_METERS} AND ${IS_OPEN_STORE_IN_CATEGORY}
   ORDER BY chord_meters FETCH FIRST ($9) ROWS WITH TIES`,
);

const COUNTRY_FEED_QUERY = buildFeedQuery(
  '0::float8',
  `SELECT 1, 0, ${AGE_RANK}, campaigns.id, store_id
   FROM campaigns
   CROSS JOIN LATERAL (
     SELECT store_id FROM campaign_stores JOIN stores ON stores.id = store_id
     WHERE campaign_id = campaigns.id AND country = $10 AND ${IS_OPEN_STORE_IN_CATEGORY} LIMIT 1
   ) AS first_store
   WHERE $10 IS NOT NULL AND ${IS_LIVE} AND ${IS_SHOWN_IN_GROUP_ONE} AND ${buildCursorCondition(1, '0')}
   ORDER BY published_at DESC FETCH FIRST ($9) ROWS WITH TIES`,
);

const FIRST_PAGE_CURSOR: FeedCursor = [-1, 0, 0, '00000000-0000-0000-0000-000000000000'];

export interface FeedFilter {
  user: { id: string; emailHash: Buffer; country: string | null };
  position: { lat: number; lng: number } | null;
  category: Category | null;
  cursor: FeedCursor | null;
  limit: number;
}

export function listFeedRows(
  database: Database,
  { user, position, category, cursor, limit }: FeedFilter,
  now: Date,
) {
  const values = [now, user.emailHash, user.id, category, ...(cursor ?? FIRST_PAGE_CURSOR), limit];
  return position
    ? queryRows<CardRow>(database, NEARBY_FEED_QUERY, [...values, position.lat, position.lng])
    : queryRows<CardRow>(database, COUNTRY_FEED_QUERY, [...values, user.country]);
}

export function listStoreCardRows(
  database: Database,
  storeId: string,
  user: FeedFilter['user'],
  limit: number,
  now: Date,
) {
  return queryRows<CardRow>(
    database,
    `WITH ranked AS (
       SELECT CASE WHEN brand_id IN (SELECT brand_id FROM visits WHERE user_id = $3) THEN 0 ELSE 1 END AS rank_group,
         0::float8 AS chord_meters, ${AGE_RANK} AS age_rank, campaign_id, store_id
       FROM campaign_stores JOIN campaigns ON campaigns.id = campaign_id
       WHERE store_id = $4 AND ${IS_LIVE} AND EXISTS (SELECT FROM stores WHERE id = $4 AND closed_at IS NULL)
       ORDER BY age_rank LIMIT $5
     )
     ${SELECT_RANKED_CARDS}`,
    [now, user.emailHash, user.id, storeId, limit],
  );
}

export function findOfferRow(database: Database, campaignId: string, user: FeedFilter['user'], now: Date) {
  return queryOptionalRow<OfferRow>(
    database,
    `SELECT ${SUMMARY_COLUMNS}, body, end_at, coupon_valid_days, permit_number, config ->> 'videoUrl' AS video_url,
       coalesce(start_at, $1) AS start_at, coalesce(win_probability, 1) AS win_probability,
       get_campaign_status(state, start_at, end_at, stock_left, $1) AS status,
       (
         SELECT coalesce(json_agg(json_build_object('id', id, 'name', name, 'address', address) ORDER BY created_at), '[]')
         FROM campaign_stores JOIN stores ON stores.id = store_id
         WHERE campaign_id = campaigns.id AND closed_at IS NULL
       ) AS stores
     FROM campaigns ${SUMMARY_JOINS}
     WHERE campaigns.id = $3 AND state <> 'removed'`,
    [now, user.emailHash, campaignId],
  );
}
