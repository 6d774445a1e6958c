import type { Offer } from '../../src/services/offers';

export function createOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: 'campaign-1',
    format: 'fortune',
    status: 'live',
    title: 'Spin for a coffee',
    body: '',
    mediaUrl: null,
    videoUrl: null,
    durationSec: 45,
    reward: {
      type: 'percent',
      percent: 25,
      amount: null,
      itemName: 'Any coffee',
      description: null,
      minimumSpend: null,
    },
    stockLeft: 8,
    stockTotal: 40,
    brand: { id: 'brand-1', name: 'Café Jasmin', category: 'cafe', logoUrl: null },
    nextPlayAt: null,
    resumableUntil: null,
    startAt: '2027-01-01T00:00:00.000Z',
    endAt: '2099-01-01T00:00:00.000Z',
    couponValidDays: 7,
    winProbability: 0.5,
    permitNumber: null,
    stores: [{ id: 'store-1', name: 'La Marsa', address: '12 Rue des Jasmins' }],
    ...overrides,
  };
}
