import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { chinesePhrases } from '../../src/drafting/phrases/zh.js';
import { FormatSchema } from '../../src/formats/formats.js';
import { getMediaPath } from '../../src/media/storage.js';
import { LOCALES } from '../../src/text/locales.js';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  addItems,
  addStore,
  createPartner,
  publishCampaign,
  uploadImage,
  uploadVideo,
} from '../support/fixtures.js';
import { createSeededRandom } from '../support/seeded-random.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer({ overrides: { random: createSeededRandom('drafts') } });

const ITEMS = [
  { name: 'Espresso', categoryName: 'Coffee', priceMinor: 3200 },
  { name: 'Cappuccino', categoryName: 'Coffee', priceMinor: 6000 },
  { name: 'Slow-brewed single origin filter', categoryName: 'Coffee', priceMinor: 9500 },
  { name: 'Almond croissant', categoryName: 'Pastry', priceMinor: 4500 },
];

async function createPartnerWithCatalogue(fields = {}) {
  const partner = await createPartner(server, fields);
  await addItems(server, partner.store.id, ITEMS);
  return partner;
}

function generateDraft({ owner, brand }, fields = {}) {
  return readBody(owner.post('/ai/draft', { brandId: brand.id, format: 'fortune', locale: 'en', ...fields }));
}

async function findAnswer(partner, textPattern) {
  const { draft } = await generateDraft(partner, { format: 'quiz' });
  const question = draft.config.questions.find(({ text }) => textPattern.test(text));
  return { ...question, answer: question.choices[question.correctIndex] };
}

describe.each(LOCALES)('a draft in %s', (locale) => {
  let partner;
  beforeAll(async () => {
    partner = await createPartnerWithCatalogue({ name: 'B'.repeat(60), store: { name: 'S'.repeat(80) } });
  });

  test.each(FormatSchema.options)('can be published as %s', async (format) => {
    const { draft } = await generateDraft(partner, { format, locale });
    if (format === 'watch') draft.config.videoUrl = await uploadVideo(partner.owner);

    expect(await publishCampaign(server, partner, draft)).toMatchObject({ format, status: 'live' });
  });
});

test('a brand without a catalogue gets a quiz that can be published', async () => {
  const partner = await createPartner(server);
  const { draft } = await generateDraft(partner, { format: 'quiz' });

  expect((await publishCampaign(server, partner, draft)).status).toBe('live');
});

test('the body states the real price of the reward item', async () => {
  const { draft } = await generateDraft(await createPartnerWithCatalogue());

  const item = ITEMS.find(({ name }) => name === draft.reward.itemName);
  expect(draft.body).toContain((item.priceMinor / 1000).toFixed(3));
});

test('the answer to a price question is the catalogue price', async () => {
  const { text, answer } = await findAnswer(await createPartnerWithCatalogue(), /^How much/);

  const item = ITEMS.find(({ name }) => text.includes(name));
  expect(answer).toContain((item.priceMinor / 1000).toFixed(3));
});

test('the answer to a section question is the category of the item', async () => {
  const { text, answer } = await findAnswer(await createPartnerWithCatalogue(), /section/);

  expect(answer).toBe(ITEMS.find(({ name }) => text.includes(name)).categoryName);
});

test('the answer to the cheapest-item question has the lowest price of its choices', async () => {
  const { choices, answer } = await findAnswer(await createPartnerWithCatalogue(), /the least/);

  const offeredItems = ITEMS.filter(({ name }) => choices.includes(name));
  expect(answer).toBe(offeredItems.sort((left, right) => left.priceMinor - right.priceMinor)[0].name);
});

test('the answer to the store question counts the open stores', async () => {
  const partner = await createPartner(server);
  await addStore(server, partner);

  expect((await findAnswer(partner, /How many stores/)).answer).toBe('2');
});

test('the answer to the opening question is the first Monday range', async () => {
  const hours = [
    { weekday: 1, opensAtMinute: 18 * 60, closesAtMinute: 23 * 60 },
    { weekday: 1, opensAtMinute: 7 * 60 + 30, closesAtMinute: 14 * 60 },
  ];

  expect((await findAnswer(await createPartner(server, { store: { hours } }), /Mondays/)).answer).toBe(
    '07:30',
  );
});

test('a survey asks a question that suits the category', async () => {
  const { draft } = await generateDraft(await createPartner(server, { category: 'beauty' }), {
    format: 'survey',
  });

  expect(draft.config.questions.map(({ text }) => text)).toContain(
    'When would you like to book a treatment?',
  );
});

test('asking again gives another title', async () => {
  const partner = await createPartner(server);
  const [first, second] = [await generateDraft(partner), await generateDraft(partner)];

  expect(second.draft.title).not.toBe(first.draft.title);
});

test.each([
  ['watch', 'video'],
  ['market', 'catalogue'],
  ['social', 'secretCodePost'],
])('a %s draft says that the partner must supply the %s', async (format, missingInput) => {
  expect((await generateDraft(await createPartner(server), { format })).missingInputs).toEqual([
    missingInput,
  ]);
});

test('stores in another currency are left out', async () => {
  const partner = await createPartner(server);
  server.clock.advanceBy(1000);
  await addStore(server, partner, { country: 'FR' });

  expect((await generateDraft(partner)).draft.storeIds).toEqual([partner.store.id]);
});

test('the artwork takes the colour of the logo', async () => {
  const partner = await createPartner(server);
  const tealLogoUrl = await uploadImage(partner.owner);
  await server.query('UPDATE brands SET logo_url = $1 WHERE id = $2', [tealLogoUrl, partner.brand.id]);
  const { draft } = await generateDraft(partner);

  const [red, green, blue] = (await sharp(getMediaPath(server.context, draft.mediaUrl)).stats()).channels;
  expect(red.mean).toBeLessThan(0.6 * Math.min(green.mean, blue.mean));
});

test('the odds follow the play rate that the brand has recorded', async () => {
  const partner = await createPartner(server, { category: 'retail' });
  const campaign = await publishCampaign(server, partner, { endAt: '2027-06-01T00:00:00Z' });
  await server.query(
    `INSERT INTO campaign_daily_stats (campaign_id, day, shard_index, play_count)
     SELECT $1, date '2027-03-01' + day_index, 0, 100 FROM generate_series(0, 39) AS day_index`,
    [campaign.id],
  );
  server.clock.advanceBy(40 * DAY_MS);

  const { draft } = await generateDraft(partner, { stockTotal: 280 });

  expect(draft.winProbability).toBeCloseTo(280 / (14 * 100), 1);
});

test('a Chinese body has no space between its sentences', async () => {
  const { draft } = await generateDraft(await createPartner(server), { locale: 'zh' });

  expect(draft.body).toMatch(/。\S/);
});

test.each([
  ['Café Jasmin', '请在 Café Jasmin 出示优惠券。'],
  ['茉莉咖啡', '请在茉莉咖啡出示优惠券。'],
])('a Chinese phrase spaces the name %s according to its script', (brandName, expected) => {
  expect(chinesePhrases.validAt(brandName)).toBe(expected);
});

test('the explanation states the expected wins, redemptions and cost', async () => {
  const { explanation } = await generateDraft(await createPartner(server, { category: 'boutique' }), {
    stockTotal: 56,
  });

  expect(explanation.replace(/\s/g, ' ')).toBe(
    'With the chance to win at 50%, we expect about 112 plays (wins: 56, redemptions: 20, fees: 6.000 DT).',
  );
});
