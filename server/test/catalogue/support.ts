import { readBody } from '../support/client.js';
import { addItems, createPartner } from '../support/fixtures.js';

export const MENU = [
  { name: 'Espresso', categoryName: 'Coffee' },
  { name: 'Croissant', categoryName: 'Pastries' },
  { name: 'Latte', categoryName: 'Coffee' },
  { name: 'Mocha', categoryName: 'Coffee' },
];

export function createNumberedItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => ({
    name: `Item ${index}`,
    categoryName: `Aisle ${Math.floor(index / 120)}`,
  }));
}

/** Returns a new partner whose store has `items`, with functions that read them back. */
export async function createCatalogue(server, items, partnerFields = {}) {
  const partner = await createPartner(server, partnerFields);
  await addItems(server, partner.store.id, items);
  const itemsPath = `/stores/${partner.store.id}/items`;
  const listItems = async (query = {}) => (await readBody(partner.owner.get(itemsPath).query(query))).items;
  return {
    ...partner,
    itemsPath,
    listItems,
    listNames: async (query = {}) => (await listItems(query)).map((item) => item.name),
    getItemPath: async (name) => `${itemsPath}/${(await listItems({ query: name }))[0].id}`,
  };
}
