import { beforeAll, expect, test } from 'vitest';
import { readBody } from '../support/client.js';
import { addItems, addStore, createDraft, createPartner, uploadVideo } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
let partner;

beforeAll(async () => {
  partner = await createPartner(server);
  await addItems(server, partner.store.id, [{ name: 'Espresso' }, { name: 'Tea' }]);
});

async function attemptPublishing(fields) {
  const draft = await createDraft(server, partner, fields);
  return (await partner.owner.post(`/campaigns/${draft.id}/publish`)).body;
}

const QUESTION = { text: 'Which?', choices: ['One', 'Two'], correctIndex: 0 };

test.each([
  [{ durationSec: 20 }, { field: 'durationSec', code: 'too_small', limit: 30 }],
  [{ durationSec: 121 }, { field: 'durationSec', code: 'too_large', limit: 120 }],
  [{ stockTotal: 100_001 }, { field: 'stockTotal', code: 'too_large', limit: 100_000 }],
  [{ endAt: '2027-02-01T00:00:00Z' }, { field: 'endAt', code: 'in_the_past' }],
  [{ startAt: '2027-05-01T00:00:00Z' }, { field: 'endAt', code: 'before_start' }],
  [{ winProbability: null }, { field: 'winProbability', code: 'required' }],
  [{ winProbability: 1.5 }, { field: 'winProbability', code: 'too_large', limit: 1 }],
  [
    { reward: { type: 'percent', percent: 12.55 } },
    { field: 'reward.percent', code: 'too_many_decimals', limit: 1 },
  ],
  [{ reward: { type: 'amount', amountMinor: 0 } }, { field: 'reward.amountMinor', code: 'required' }],
  [{ reward: { type: 'freeItem' } }, { field: 'reward.itemName', code: 'required' }],
  [{ reward: { type: 'perk', description: ' ' } }, { field: 'reward.description', code: 'required' }],
  [
    { format: 'tap', config: { tapTarget: 271 } },
    { field: 'config.tapTarget', code: 'too_large', limit: 270 },
  ],
  [{ format: 'puzzle' }, { field: 'mediaUrl', code: 'required' }],
  [{ format: 'social' }, { field: 'config.secretCode', code: 'required' }],
  [
    { format: 'social', config: { secretCode: 'x', linkUrl: 'javascript:alert(1)' } },
    { field: 'config.linkUrl', code: 'invalid' },
  ],
  [
    { format: 'market', config: { itemCount: 3 } },
    { field: 'config.itemCount', code: 'too_large', limit: 2 },
  ],
  [
    { format: 'market', config: { itemCount: 2 }, winProbability: 0.5 },
    { field: 'winProbability', code: 'too_small', limit: 1 },
  ],
  [{ format: 'quiz' }, { field: 'config.questions', code: 'required' }],
  [
    { format: 'quiz', config: { questions: [{ ...QUESTION, correctIndex: 2 }] } },
    { field: 'config.questions.0.correctIndex', code: 'required' },
  ],
  [
    { format: 'quiz', config: { questions: [{ ...QUESTION, choices: ['One', 'ONE'] }] } },
    { field: 'config.questions.0.choices.1', code: 'duplicate' },
  ],
  [
    { format: 'watch', config: { checkpoints: [{ ...QUESTION, atSec: 5 }] } },
    { field: 'config.videoUrl', code: 'required' },
  ],
])('publishing %j is refused with %j', async (fields, expectedError) => {
  expect((await attemptPublishing(fields)).errors).toEqual([expectedError]);
});

test('a checkpoint must leave time to be answered', async () => {
  const config = { videoUrl: await uploadVideo(partner.owner), checkpoints: [{ ...QUESTION, atSec: 44 }] };

  expect((await attemptPublishing({ format: 'watch', config })).errors).toEqual([
    { field: 'config.checkpoints.0.atSec', code: 'too_large', limit: 40 },
  ]);
});

test('stores in different currencies are refused', async () => {
  const parisStore = await addStore(server, partner, { country: 'FR' });

  expect((await attemptPublishing({ storeIds: [partner.store.id, parisStore.id] })).errors).toEqual([
    { field: 'storeIds', code: 'mixed_currencies' },
  ]);
});

test('an empty draft is saved, and publishing it reports every broken rule at once', async () => {
  const draft = await readBody(
    partner.owner.post(`/brands/${partner.brand.id}/campaigns`, { format: 'fortune', config: {} }),
  );

  const { body } = await partner.owner.post(`/campaigns/${draft.id}/publish`);

  expect(body.errors.map(({ field }) => field)).toEqual([
    'title',
    'durationSec',
    'endAt',
    'storeIds',
    'reward',
    'couponValidDays',
    'stockTotal',
    'winProbability',
  ]);
});

test('the odds of a skill format default to 1', async () => {
  expect(
    (await attemptPublishing({ format: 'tap', config: { tapTarget: 30 }, winProbability: null }))
      .winProbability,
  ).toBe(1);
});

test("a draft cannot target another brand's store", async () => {
  const { store } = await createPartner(server);

  await expect(createDraft(server, partner, { storeIds: [store.id] })).rejects.toThrow('storeIds (invalid)');
});

test('publishing twice creates the stock once', async () => {
  const { id } = await createDraft(server, partner, { stockTotal: 1001 });

  const responses = await Promise.all([1, 2].map(() => partner.owner.post(`/campaigns/${id}/publish`)));

  expect(responses.map(({ body }) => body.stockLeft)).toEqual([1001, 1001]);
});

test('a repeated first save replaces the draft instead of creating another', async () => {
  const saveDraft = (title) =>
    readBody(
      partner.owner
        .post(`/brands/${partner.brand.id}/campaigns`, { format: 'fortune', config: {}, title })
        .set('Idempotency-Key', 'first-save'),
    );
  const { id } = await saveDraft('First');

  expect(await saveDraft('Second')).toMatchObject({ id, title: 'Second' });
});
