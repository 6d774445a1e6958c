import { appendRow, createReviewRows, editRow } from '../../src/utils/menuReview';

const createItem = (name, categoryName) => ({
  name,
  categoryName,
  description: '',
  price: { amountMinor: 2500, currency: 'TND', exponent: 3 },
  existingPrice: null,
  isDoubtful: false,
});

const ROWS = createReviewRows([
  createItem('Espresso', 'Drinks'),
  createItem('Tart', 'Pastries'),
  createItem('Tea', 'Pastries'),
]);

test('lists an added row under its existing category', () => {
  const rows = appendRow(ROWS, createItem('Latte', 'Drinks'));
  expect(rows.map((row) => row.name)).toEqual(['Espresso', 'Latte', 'Tart', 'Tea']);
});

test('moves an edited row to its new category', () => {
  const rows = editRow(ROWS, ROWS[2].id, createItem('Tea', 'Drinks'));
  expect(rows.map((row) => row.name)).toEqual(['Espresso', 'Tea', 'Tart']);
});
