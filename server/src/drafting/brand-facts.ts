import type { Database } from '../database/query.js';
import type { Category } from '../http/schemas.js';
import { createValidationError } from '../http/validation.js';
import {
  countGeneratedDraft,
  listDraftItems,
  listDraftStores,
  type DraftItem,
  type DraftStore,
} from './queries.js';

/** Everything that a draft may state about a brand. */
export interface BrandFacts {
  name: string;
  category: Category;
  logoUrl: string | null;
  generatedDraftCount: number;
  openStoreCount: number;
  /** The campaign's stores. They share the currency of `firstStore`. */
  storeIds: string[];
  firstStore: DraftStore;
  /** From the catalogue of `firstStore`. */
  items: DraftItem[];
}

export async function loadBrandFacts(
  database: Database,
  brandId: string,
  requestedStoreIds: string[],
): Promise<BrandFacts> {
  const stores = await listDraftStores(database, brandId);
  const requestedStores = stores.filter(
    ({ id }) => requestedStoreIds.length === 0 || requestedStoreIds.includes(id),
  );
  const [firstStore] = requestedStores;
  if (!firstStore) throw createValidationError([{ field: 'storeIds', code: 'required' }]);
  return {
    ...(await countGeneratedDraft(database, brandId)),
    openStoreCount: stores.length,
    storeIds: requestedStores.filter(({ currency }) => currency === firstStore.currency).map(({ id }) => id),
    firstStore,
    items: await listDraftItems(database, firstStore.id),
  };
}
