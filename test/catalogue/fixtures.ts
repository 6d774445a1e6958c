export const STORE = {
  id: 'store-1',
  name: 'La Marsa',
  address: '12 Avenue Habib Bourguiba',
  category: 'cafe',
  currency: 'TND',
  qrSlug: '3fa90c1277b4',
  brandId: 'brand-1',
  brandName: 'Café Jasmin',
  logoUrl: null,
};

export const CATALOGUE = {
  store: STORE,
  exponent: 3,
  publicUrl: `https://perkade.example/c/${STORE.qrSlug}`,
  itemCount: 2,
  categories: [
    { name: 'Coffee', itemCount: 1 },
    { name: 'Pastries', itemCount: 1 },
  ],
};

export const LATTE = {
  id: 'item-1',
  storeId: STORE.id,
  name: 'Latte',
  description: 'With steamed milk',
  categoryName: 'Coffee',
  price: { amountMinor: 4500, currency: 'TND', exponent: 3 },
  priceUpdatedAt: '2027-01-05T09:00:00.000Z',
  imageUrl: null,
  barcode: null,
  isSoldOut: false,
};

const CROISSANT = { ...LATTE, id: 'item-2', name: 'Croissant', categoryName: 'Pastries', isSoldOut: true };

export const ROUTES = {
  'GET /stores/{storeId}/catalogue': CATALOGUE,
  'GET /stores/{storeId}/items': { items: [LATTE, CROISSANT], nextCursor: null },
  'GET /stores/{storeId}/items/{itemId}': LATTE,
  'GET /list': { items: [], nextCursor: null },
};

export const PARTNER = {
  brand: { id: STORE.brandId, name: STORE.brandName, category: 'cafe' },
  stores: [
    { id: STORE.id, name: STORE.name, role: 'owner', currency: 'TND' },
    { id: 'store-2', name: 'Lac 2', role: 'owner', currency: 'TND' },
    { id: 'store-3', name: 'Marseille', role: 'owner', currency: 'EUR' },
  ],
};
