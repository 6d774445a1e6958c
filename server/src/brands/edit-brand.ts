import type pg from 'pg';
import { runInTransaction } from '../database/query.js';
import { assertMediaExists } from '../media/references.js';
import { applyBrandToStores } from '../stores/queries.js';
import { lockBrand, updateBrand } from './queries.js';
import type { Brand, BrandInput } from './schemas.js';

export function editBrand(pool: pg.Pool, brandId: string, input: BrandInput): Promise<Brand> {
  return runInTransaction(pool, async (transaction) => {
    const previousBrand = await lockBrand(transaction, brandId);
    await assertMediaExists(transaction, { logoUrl: input.logoUrl });
    const brand = await updateBrand(transaction, brandId, input);
    await applyBrandToStores(transaction, previousBrand, brand);
    return brand;
  });
}
