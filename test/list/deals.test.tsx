import { fireEvent, screen } from '@testing-library/react-native';
import { BestDealScreen } from '../../src/screens/list/BestDealScreen';
import { ListComparisonScreen } from '../../src/screens/list/ListComparisonScreen';
import { getListQueue } from '../../src/services/listSync';
import { renderScreen } from '../support';
import { createItem, createMoney, createProduct } from './fixtures';

function createDeal(brandName: string, amountMinor: number, savingsMinor: number) {
  const total = createMoney(amountMinor);
  return {
    name: 'Milk 500 ml',
    product: createProduct(brandName, amountMinor / 2),
    packCount: 2,
    subtotal: total,
    total,
    comparableTotal: total,
    savings: createMoney(savingsMinor),
    unitPrice: { price: total, unit: 'millilitre' },
    distanceMeters: 350,
    priceUpdatedAt: '2027-01-01T09:00:00.000Z',
    reward: null,
  };
}

const DEALS = [createDeal('Panier', 1400, 600), createDeal('Phare', 2000, 0)];

function renderBestDeal() {
  return renderScreen(BestDealScreen, {
    params: { listItemId: 'Milk 1 L' },
    routes: {
      'GET /list': { items: [createItem('Milk 1 L')] },
      'GET /list/{itemId}/deals': { deals: DEALS, storeCount: 2, maxDistanceMeters: 350 },
    },
  });
}

test('the best deal is selected and shows its savings and unit price', async () => {
  await renderBestDeal();
  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    /Best price.*Panier.*Save 0.600.*2 × Milk 500 ml · 1.400\sDT per litre/,
  );
});

test('buying at a store switches the entry to its product and pack count', async () => {
  const { queryClient } = await renderBestDeal();
  fireEvent.press(await screen.findByRole('radio', { name: /Phare/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Buy at Phare' }));
  await screen.findByText('Your list is updated');
  expect(getListQueue(queryClient).edits).toMatchObject([
    { changes: { product: { brandName: 'Phare' }, quantity: 2 } },
  ]);
});

test('the comparison names what the single store lacks', async () => {
  const total = createMoney(1400);
  const baskets = [{ distanceMeters: 350, lines: [{ ...DEALS[0], itemId: 'Milk' }], discounts: [], total }];
  const plan = { total, baskets, missingItems: [{ id: 'Saffron', name: 'Saffron' }] };
  await renderScreen(ListComparisonScreen, {
    routes: { 'GET /list/comparison': { plans: { singleStore: plan, perItem: plan } } },
  });
  await screen.findByText('Not sold here');
  expect(screen.getByText('Saffron')).toBeOnTheScreen();
});
