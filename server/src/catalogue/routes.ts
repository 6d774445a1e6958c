import { runInTransaction } from '../database/query.js';
import { defineRoute } from '../http/route.js';
import { CURRENCY_EXPONENTS } from '../money/currencies.js';
import { normalizeCode } from '../text/normalize.js';
import { publicCatalogueRoutes } from './public-routes.js';
import { deleteItem, findStoreBySlug, listCategories, updateItemIndex, upsertVisit } from './queries.js';
import { assertStoreOpen, getItem, getItemPage, getItemRow, getOpenCatalogueStore } from './read-items.js';
import {
  addItem,
  changeItem,
  copyCatalogue,
  countItems,
  editCatalogue,
  moveCategory,
  renameCategory,
} from './save-items.js';
import {
  CatalogueSchema,
  CategoryNameSchema,
  CategoryPositionSchema,
  CategoryRenameSchema,
  CopyRequestSchema,
  ItemChangesSchema,
  ItemPageSchema,
  ItemPositionSchema,
  ItemQuerySchema,
  ItemSchema,
  NewItemSchema,
  SaveCountsSchema,
  VisitRequestSchema,
} from './schemas.js';

export const catalogueRoutes = [
  defineRoute({
    method: 'get',
    path: '/stores/:storeId/catalogue',
    summary: 'Get the categories of a catalogue with their item counts',
    access: 'user',
    response: CatalogueSchema,
    async handle({ context: { pool, config }, params: { storeId } }) {
      const [store, categories] = await Promise.all([
        getOpenCatalogueStore(pool, storeId),
        listCategories(pool, storeId),
      ]);
      return {
        store,
        exponent: CURRENCY_EXPONENTS[store.currency],
        publicUrl: `${config.PUBLIC_URL}/c/${store.qrSlug}`,
        itemCount: countItems(categories),
        categories,
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:storeId/items',
    summary: 'List or search the items of a catalogue, in the order that the partner chose',
    access: 'user',
    query: ItemQuerySchema,
    response: ItemPageSchema,
    handle: async ({ context: { pool }, params, query }) =>
      getItemPage(pool, await getOpenCatalogueStore(pool, params.storeId), query),
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:storeId/items/:itemId',
    summary: 'Get a catalogue item',
    access: 'user',
    response: ItemSchema,
    handle: ({ context, params }) => getItem(context.pool, params.storeId, params.itemId),
  }),
  defineRoute({
    method: 'post',
    path: '/stores/:storeId/items',
    summary: 'Add an item at the end of its category',
    access: 'storeOwner',
    body: NewItemSchema,
    response: ItemSchema,
    status: 201,
    async handle({ context: { pool }, params: { storeId }, body, now }) {
      const itemId = await editCatalogue(pool, storeId, (transaction) =>
        addItem(transaction, storeId, body, now),
      );
      return getItem(pool, storeId, itemId);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/stores/:storeId/items/:itemId',
    summary: 'Change the given fields of an item',
    access: 'storeOwner',
    body: ItemChangesSchema,
    response: ItemSchema,
    async handle({ context: { pool }, params, body, now }) {
      await editCatalogue(pool, params.storeId, (transaction) => changeItem(transaction, params, body, now));
      return getItem(pool, params.storeId, params.itemId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/stores/:storeId/items/:itemId',
    summary: 'Remove an item; removing it again also succeeds',
    access: 'storeOwner',
    async handle({ context, params: { storeId, itemId } }) {
      await editCatalogue(context.pool, storeId, (transaction) => deleteItem(transaction, storeId, itemId));
    },
  }),
  defineRoute({
    method: 'put',
    path: '/stores/:storeId/items/:itemId/position',
    summary: 'Move an item within its category',
    access: 'storeOwner',
    body: ItemPositionSchema,
    handle: ({ context, params: { storeId, itemId }, body }) =>
      editCatalogue(context.pool, storeId, async (transaction) => {
        await updateItemIndex(transaction, await getItemRow(transaction, storeId, itemId), body.index);
      }),
  }),
  defineRoute({
    method: 'put',
    path: '/stores/:storeId/catalogue/category-position',
    summary: 'Move a category with its items',
    access: 'storeOwner',
    body: CategoryPositionSchema,
    handle: ({ context, params: { storeId }, body }) =>
      editCatalogue(context.pool, storeId, (transaction) =>
        moveCategory(transaction, storeId, body.name, body.index),
      ),
  }),
  defineRoute({
    method: 'put',
    path: '/stores/:storeId/catalogue/category-name',
    summary: 'Rename a category; the new name must differ from those of the other categories',
    access: 'storeOwner',
    body: CategoryRenameSchema,
    response: CategoryNameSchema,
    async handle({ context, params: { storeId }, body, now }) {
      await editCatalogue(context.pool, storeId, (transaction) =>
        renameCategory(transaction, storeId, body, now),
      );
      return { name: body.newName };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/stores/:storeId/catalogue/copies',
    summary: 'Copy the catalogue of another store of the brand into this one, without duplicates',
    access: 'storeOwner',
    body: CopyRequestSchema,
    response: SaveCountsSchema,
    handle: ({ context, params, body, now }) =>
      runInTransaction(context.pool, (transaction) => copyCatalogue(transaction, params.storeId, body, now)),
  }),
  defineRoute({
    method: 'post',
    path: '/visits',
    summary: 'Resolve the QR code of a store and record the visit, which ranks its brand first in the feed',
    access: 'user',
    body: VisitRequestSchema,
    response: CatalogueSchema.pick({ store: true }),
    async handle({ context: { pool }, user, body, now }) {
      const store = await findStoreBySlug(pool, normalizeCode(body.qrSlug).toLowerCase());
      assertStoreOpen(store);
      await upsertVisit(pool, user.id, store, now);
      return { store };
    },
  }),
  ...publicCatalogueRoutes,
];
