import { createAddEdit, createShop, sendEdits } from '../list/support.js';
import { readBody } from '../support/client.js';
import { createUser, playCampaign, publishCampaign } from '../support/fixtures.js';

let areaCount = 0;

/** A new buyer at a position that is over 50 km from the stores of every other test. */
export async function createArea(server) {
  const position = { lat: -60 + 2 * areaCount++, lng: 10 };
  const query = `?lat=${position.lat}&lng=${position.lng}`;
  const buyer = await createUser(server);

  async function addEntry(fields) {
    const edit = createAddEdit(fields);
    await sendEdits(buyer, edit);
    return edit.itemId;
  }

  return {
    buyer,
    addEntry,
    /** `prices` maps an item's name to its price in minor units, or to its fields. */
    addShop(name, prices, { distanceKm = 0, country = 'TN' } = {}) {
      const items = Object.entries(prices).map(([itemName, value]) =>
        typeof value === 'number'
          ? { name: itemName, priceMinor: value }
          : { name: itemName, ...(value as object) },
      );
      return createShop(server, name, items, {
        ...position,
        lat: position.lat + distanceKm / 111.2,
        country,
      });
    },
    winCoupon: async (shop, reward) => playCampaign(buyer, await publishCampaign(server, shop, { reward })),
    getDeals: async (entry) =>
      (await readBody(buyer.get(`/list/${await addEntry(entry)}/deals${query}`))).deals,
    async getPlans(...names) {
      for (const name of names) await addEntry({ name });
      return (await readBody(buyer.get(`/list/comparison${query}`))).plans;
    },
  };
}
