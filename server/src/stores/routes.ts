import { createPage, createPageSchema, decodeCursor, InstantCursorSchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { toSurfaceDistance } from '../regions/distance.js';
import { createSearchQuery } from '../text/search.js';
import {
  addStore,
  createStoreNotFoundError,
  editStore,
  previewStoreRemoval,
  removeStore,
} from './lifecycle.js';
import { findStoreDetail, listNearbyStores, listOwnedStores } from './listing-queries.js';
import {
  NearbyCursorSchema,
  NearbyQuerySchema,
  NearbyStoreSchema,
  OwnedStoreSchema,
  StoreDetailSchema,
  StoreInputSchema,
  StoreListQuerySchema,
  StoreRemovalSchema,
  StoreSchema,
} from './schemas.js';

export const storeRoutes = [
  defineRoute({
    method: 'get',
    path: '/stores/nearby',
    summary: 'List the stores within 50 km of a position, nearest first',
    access: 'user',
    query: NearbyQuerySchema,
    response: createPageSchema(NearbyStoreSchema),
    async handle({ context, user, query, now }) {
      const filter = {
        userId: user.id,
        lat: query.lat,
        lng: query.lng,
        category: query.category ?? null,
        isOpenOnly: query.openNow === 'true',
        searchQuery: createSearchQuery(query.query ?? ''),
        cursor: decodeCursor(NearbyCursorSchema, query.cursor),
        limit: query.limit + 1,
      };
      const rows = await listNearbyStores(context.pool, filter, now);
      const stores = rows.map((row) => ({ ...row, distanceMeters: toSurfaceDistance(row.chordMeters) }));
      return createPage(stores, query.limit, (store) => [store.chordMeters, store.id]);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:storeId',
    summary: 'Get a store with its weekly hours and whether it is open',
    access: 'user',
    response: StoreDetailSchema,
    async handle({ context, params, now }) {
      const store = await findStoreDetail(context.pool, params.storeId, now);
      if (!store) throw createStoreNotFoundError(params.storeId);
      return store;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/brands/:brandId/stores',
    summary: 'List the stores of a brand, oldest first',
    access: 'brandOwner',
    query: StoreListQuerySchema,
    response: createPageSchema(OwnedStoreSchema),
    async handle({ context, params, query, now }) {
      const filter = {
        brandId: params.brandId,
        searchQuery: createSearchQuery(query.query ?? ''),
        cursor: decodeCursor(InstantCursorSchema, query.cursor),
        limit: query.limit + 1,
      };
      const stores = await listOwnedStores(context.pool, filter, now);
      return createPage(stores, query.limit, (store) => [store.createdAt, store.id]);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/brands/:brandId/stores',
    summary: 'Add a store to a brand',
    access: 'brandOwner',
    acceptsIdempotencyKey: true,
    body: StoreInputSchema,
    response: StoreSchema,
    status: 201,
    handle: ({ context, params, body, now, idempotencyKey }) =>
      addStore(context.pool, params.brandId, body, now, idempotencyKey),
  }),
  defineRoute({
    method: 'put',
    path: '/stores/:storeId',
    summary: 'Replace the name, address, position, country, category and hours of a store',
    access: 'storeOwner',
    body: StoreInputSchema,
    response: StoreSchema,
    handle: ({ context, params, body }) => editStore(context.pool, params.storeId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:storeId/removal',
    summary: 'Preview the effect of removing a store on its campaigns, coupons and staff',
    access: 'storeOwner',
    response: StoreRemovalSchema,
    handle: ({ context, params, now }) => previewStoreRemoval(context.pool, params.storeId, now),
  }),
  defineRoute({
    method: 'delete',
    path: '/stores/:storeId',
    summary: 'Remove a store; campaigns without another store end and their coupons move to the nearest one',
    access: 'storeOwner',
    handle: ({ context, params, now }) => removeStore(context.pool, params.storeId, now),
  }),
];
