import { expect, it } from 'vitest';
import { readBody } from '../support/client.js';
import { createPartner } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const createRange = (weekday, opensAtHour, closesAtHour) => ({
  weekday,
  opensAtMinute: opensAtHour * 60,
  closesAtMinute: closesAtHour * 60,
});
const toWeekMinute = (weekday, hour) => (weekday - 1) * 1440 + hour * 60;

/** 1 March 2027 is a Monday, and the store is in Tunis, at UTC+1, unless `fields` move it. */
async function getStoreAt(instant, hours, fields = {}) {
  const { owner, store } = await createPartner(server, { store: { hours, ...fields } });
  server.clock.setNow(instant);
  return readBody(owner.get(`/stores/${store.id}`));
}

it('is open on Saturday at 01:00 with the hours Friday 18:00–02:00', async () => {
  const store = await getStoreAt('2027-03-06T01:00+01:00', [createRange(5, 18, 2)]);
  expect(store).toMatchObject({ isOpenNow: true, localWeekday: 6, nextChangeWeekMinute: toWeekMinute(6, 2) });
});

it('is closed at the closing minute, until the next week', async () => {
  const store = await getStoreAt('2027-03-06T02:00+01:00', [createRange(5, 18, 2)]);
  expect(store).toMatchObject({ isOpenNow: false, nextChangeWeekMinute: toWeekMinute(5, 18) });
});

it.each(['2027-03-07T23:00+01:00', '2027-03-08T01:00+01:00'])(
  'keeps a Sunday night range open at %s',
  async (instant) => {
    const store = await getStoreAt(instant, [createRange(7, 20, 3)]);
    expect(store).toMatchObject({ isOpenNow: true, nextChangeWeekMinute: toWeekMinute(1, 3) });
  },
);

it('is closed in the break between two ranges', async () => {
  const store = await getStoreAt('2027-03-01T13:00+01:00', [createRange(1, 9, 12), createRange(1, 14, 18)]);
  expect(store).toMatchObject({ isOpenNow: false, nextChangeWeekMinute: toWeekMinute(1, 14) });
});

it('has no next change when it never closes', async () => {
  const hours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => createRange(weekday, 0, 0));
  expect(await getStoreAt('2027-03-07T23:30+01:00', hours)).toMatchObject({
    isOpenNow: true,
    nextChangeWeekMinute: null,
  });
});

it("follows daylight saving time in the store's time zone", async () => {
  const paris = { lat: 48.857, lng: 2.352, country: 'FR' };
  const store = await getStoreAt('2027-03-29T07:30Z', [createRange(1, 9, 18)], paris);
  expect(store).toMatchObject({ isOpenNow: true, timeZone: 'Europe/Paris' });
});

it('is neither open nor closed without published hours', async () => {
  expect(await getStoreAt('2027-03-01T12:00Z', [])).toMatchObject({
    isOpenNow: null,
    nextChangeWeekMinute: null,
  });
});
