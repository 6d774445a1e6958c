import type { PartnerStore } from '../../src/services/partner';

export function createStore(overrides: Partial<PartnerStore> = {}): PartnerStore {
  return {
    id: 'store-1',
    name: 'La Marsa',
    brandId: 'brand-1',
    brandName: 'Café Jasmin',
    role: 'owner',
    country: 'TN',
    currency: 'TND',
    exponent: 3,
    timeZone: 'Africa/Tunis',
    redemptionFee: { amountMinor: 300, currency: 'TND', exponent: 3 },
    ...overrides,
  };
}

export function createPartner(stores = [createStore()]) {
  return { brand: { id: 'brand-1', name: 'Café Jasmin', category: 'cafe', logoUrl: null }, stores };
}
