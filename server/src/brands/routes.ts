import { getRedemptionFee } from '../billing/fees.js';
import { defineRoute } from '../http/route.js';
import { CURRENCY_EXPONENTS } from '../money/currencies.js';
import { createBrand } from './create-brand.js';
import { editBrand } from './edit-brand.js';
import { findOwnedBrand, listPartnerStores } from './queries.js';
import {
  BrandInputSchema,
  BrandSchema,
  CreatedBrandSchema,
  NewBrandSchema,
  PartnerSchema,
} from './schemas.js';

export const brandRoutes = [
  defineRoute({
    method: 'post',
    path: '/brands',
    summary: 'Create the brand of the caller with its first store',
    access: 'user',
    body: NewBrandSchema,
    response: CreatedBrandSchema,
    status: 201,
    handle: ({ context, user, body, now }) => createBrand(context.pool, user.id, body, now),
  }),
  defineRoute({
    method: 'put',
    path: '/brands/:brandId',
    summary: 'Replace the name, category and logo of a brand',
    access: 'brandOwner',
    body: BrandInputSchema,
    response: BrandSchema,
    handle: ({ context, params, body }) => editBrand(context.pool, params.brandId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/partner',
    summary: 'Get the brand that the caller owns and the stores at which the caller can redeem',
    access: 'user',
    response: PartnerSchema,
    async handle({ context: { pool, config }, user }) {
      const [brand, stores] = await Promise.all([
        findOwnedBrand(pool, user.id),
        listPartnerStores(pool, user.id),
      ]);
      return {
        brand,
        stores: stores.map((store) => ({
          ...store,
          exponent: CURRENCY_EXPONENTS[store.currency],
          redemptionFee:
            store.role === 'owner' ? getRedemptionFee(config.REDEMPTION_FEES, store.currency) : null,
        })),
      };
    },
  }),
];
