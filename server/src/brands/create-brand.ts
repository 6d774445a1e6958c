import findTimeZone from '@photostructure/tz-lookup';
import type pg from 'pg';
import { runInTransaction } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { assertMediaExists } from '../media/references.js';
import { insertStore } from '../stores/queries.js';
import type { StoreInput } from '../stores/schemas.js';
import { updateProfile } from '../users/queries.js';
import { insertBrand } from './queries.js';
import type { BrandInput } from './schemas.js';

export function createBrand(
  pool: pg.Pool,
  ownerId: string,
  input: BrandInput & { store: StoreInput },
  now: Date,
) {
  return runInTransaction(pool, async (transaction) => {
    await assertMediaExists(transaction, { logoUrl: input.logoUrl });
    const brand = await insertBrand(
      transaction,
      ownerId,
      input,
      findTimeZone(input.store.lat, input.store.lng),
      now,
    );
    if (!brand) throw new ApiError('brand_exists', 'The caller already owns a brand.');
    const store = await insertStore(transaction, brand, input.store, now);
    await updateProfile(transaction, ownerId, { partnerEnabled: true });
    return { ...brand, stores: [store] };
  });
}
