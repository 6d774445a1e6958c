import { randomBytes } from 'node:crypto';
import findTimeZone from '@photostructure/tz-lookup';
import type { Brand } from '../brands/schemas.js';
import { queryRow, type Database } from '../database/query.js';
import { CURRENCY_BY_COUNTRY } from '../regions/countries.js';
import { createSearchVector } from '../text/search.js';
import type { Store, StoreInput } from './schemas.js';

const STORE_COLUMNS =
  'id, brand_id, name, address, lat, lng, category, country, currency, time_zone, hours, qr_slug';

export function insertStore(database: Database, brand: Brand, store: StoreInput, now: Date) {
  return queryRow<Store>(
    database,
    `INSERT INTO stores (
       brand_id, name, address, lat, lng, category, country, currency, time_zone, hours, qr_slug, search_vector, created_at
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12::tsvector, $13) RETURNING ${STORE_COLUMNS}`,
    [
      brand.id,
      store.name,
      store.address,
      store.lat,
      store.lng,
      store.category ?? brand.category,
      store.country,
      CURRENCY_BY_COUNTRY[store.country],
      findTimeZone(store.lat, store.lng),
      JSON.stringify(store.hours),
      randomBytes(6).toString('hex'),
      createSearchVector(`${brand.name} ${store.name}`),
      now,
    ],
  );
}
