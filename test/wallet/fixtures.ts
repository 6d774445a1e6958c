import type { Coupon } from '../../src/services/wallet';

export const HOUR_MS = 60 * 60 * 1000;

export const REWARD = {
  type: 'percent',
  percent: 25,
  amount: null,
  itemName: 'Any coffee',
  description: null,
  minimumSpend: null,
} as const;

export function createCoupon(fields: Partial<Coupon> = {}): Coupon {
  return {
    id: 'coupon-1',
    campaignId: 'campaign-1',
    format: 'fortune',
    status: 'active',
    code6: '048213',
    qrPayload: 'perkade:0123456789abcdef0123456789abcdef',
    issuedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 7 * 24 * HOUR_MS).toISOString(),
    reward: REWARD,
    brand: { id: 'brand-1', name: 'Café Jasmin', category: 'cafe', logoUrl: null },
    storeNames: ['La Marsa'],
    storeCount: 1,
    isGift: false,
    senderHandle: null,
    recipientHandle: null,
    redeemedAt: null,
    redeemedStoreName: null,
    ...fields,
  };
}

/** Answers GET /wallet from `coupons`, by status and in pages of 50. */
export function createWalletRoute(coupons: Coupon[]) {
  return ({ query }) => {
    const matches = coupons.filter(({ status }) => status === query.status);
    const endIndex = Number(query.cursor ?? 0) + 50;
    return {
      items: matches.slice(endIndex - 50, endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  };
}
