export const createMoney = (amountMinor: number) => ({ amountMinor, currency: 'TND', exponent: 3 });

export function createProduct(brandName: string, amountMinor: number) {
  return {
    catalogueItemId: `item-${brandName}`,
    price: createMoney(amountMinor),
    imageUrl: null,
    isSoldOut: false,
    storeId: `store-${brandName}`,
    storeName: brandName,
    brandName,
  };
}

export function createItem(name: string, fields = {}) {
  return {
    id: name,
    name,
    quantity: 1,
    isChecked: false,
    addedAt: '2027-01-01T09:00:00.000Z',
    product: null,
    ...fields,
  };
}
