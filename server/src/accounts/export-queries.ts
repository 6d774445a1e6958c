import { queryRows, type Database } from '../database/query.js';

const OWNED_BRAND_ID = '(SELECT id FROM brands WHERE owner_id = $1)';
const OWNED_STORE_IDS = `(SELECT id FROM stores WHERE brand_id = ${OWNED_BRAND_ID})`;

/**
 * Everything held about the user whose id is $1. Left out: credentials (session and code hashes, coupon codes,
 * Apple's refresh token), the draw of a play in progress, and anything that identifies another member.
 */
export const EXPORT_QUERIES = {
  sessions: 'SELECT created_at, last_used_at FROM sessions WHERE user_id = $1',
  appleIdentities: 'SELECT subject FROM apple_identities WHERE user_id = $1',
  plays: `SELECT campaign_id, title, started_at, finished_at, result, loss_reason, attempted_codes, answers
    FROM plays JOIN campaigns ON campaigns.id = campaign_id WHERE user_id = $1 ORDER BY started_at`,
  playCooldowns:
    'SELECT campaign_id, next_play_at FROM play_cooldowns JOIN users USING (email_hash) WHERE users.id = $1',
  coupons: `SELECT coupons.id, brands.name AS brand_name, reward, campaigns.currency, status, is_gift, issued_at, expires_at,
      redeemed_at, stores.name AS redeemed_store_name
    FROM coupons JOIN campaigns ON campaigns.id = campaign_id JOIN brands ON brands.id = coupons.brand_id
      LEFT JOIN redemptions ON coupon_id = coupons.id AND undone_at IS NULL LEFT JOIN stores ON stores.id = store_id
    WHERE holder_id = $1 ORDER BY issued_at`,
  sentTransfers: 'SELECT from_coupon_id AS coupon_id, transferred_at FROM transfers WHERE from_user_id = $1',
  receivedTransfers: 'SELECT to_coupon_id AS coupon_id, transferred_at FROM transfers WHERE to_user_id = $1',
  listItems:
    'SELECT name, quantity, is_checked, added_at FROM list_items WHERE user_id = $1 ORDER BY added_at',
  listEdits: 'SELECT received_at, refusal_code FROM list_edits WHERE user_id = $1',
  campaignViews: 'SELECT campaign_id, day FROM campaign_views WHERE user_id = $1 ORDER BY day',
  visits:
    'SELECT name AS store_name, visited_at FROM visits JOIN stores ON stores.id = store_id WHERE user_id = $1',
  notices: 'SELECT kind, coupon_id, created_at, read_at FROM notices WHERE user_id = $1 ORDER BY id',
  hiddenBrands: 'SELECT name FROM hidden_brands JOIN brands ON brands.id = brand_id WHERE user_id = $1',
  reports: 'SELECT campaign_id, reason, comment, reported_at FROM campaign_reports WHERE reporter_id = $1',
  uploads: 'SELECT url, created_at FROM media WHERE owner_id = $1',
  menuImports: 'SELECT store_id, source, status, items, updated_at FROM menu_imports WHERE user_id = $1',
  staffRoles: `SELECT name AS store_name, invited_at
    FROM staff_members JOIN users USING (email) JOIN stores ON stores.id = store_id WHERE users.id = $1`,
  confirmedRedemptions: 'SELECT store_id, redeemed_at, undone_at FROM redemptions WHERE staff_id = $1',
  brands: 'SELECT id, name, category, logo_url, created_at FROM brands WHERE owner_id = $1',
  stores: `SELECT id, name, address, lat, lng, country, currency, hours, created_at, closed_at
    FROM stores WHERE brand_id = ${OWNED_BRAND_ID}`,
  catalogueItems: `SELECT store_id, name, description, category_name, price_minor, image_url, barcode
    FROM catalogue_items WHERE store_id IN ${OWNED_STORE_IDS} ORDER BY store_id, sort_index`,
  campaigns: `SELECT id, state, format, config, title, body, media_url, permit_number, duration_sec, start_at, end_at,
      reward, currency, coupon_valid_days, stock_total, win_probability, created_at
    FROM campaigns WHERE brand_id = ${OWNED_BRAND_ID}`,
  paymentCards: `SELECT network, last_digits, expiry_month, expiry_year
    FROM payment_cards WHERE brand_id = ${OWNED_BRAND_ID}`,
  invoices: `SELECT number, month, currency, amount_minor, redemption_count, issued_at, paid_at
    FROM invoices WHERE brand_id = ${OWNED_BRAND_ID} ORDER BY number`,
};

export async function listUserRecords(
  database: Database,
  userId: string,
): Promise<Record<string, unknown[]>> {
  const records: Record<string, unknown[]> = {};
  // In sequence: parallel queries would take every connection of the pool from other requests.
  for (const [name, query] of Object.entries(EXPORT_QUERIES))
    records[name] = await queryRows(database, query, [userId]);
  return records;
}
