import { describe, expect, test } from 'vitest';
import { SECOND_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  addItems,
  createPartner,
  createUser,
  finishPlay,
  publishCampaign,
  startPlay,
  uploadImage,
  uploadVideo,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const QUIZ = {
  questions: [1, 2, 3, 4, 5].map((number) => ({
    text: `Question ${number}`,
    choices: ['No', 'Yes'],
    correctIndex: 1,
  })),
};
const SURVEY = {
  questions: [
    { kind: 'choice', text: 'When?', choices: ['Morning', 'Evening'] },
    { kind: 'rating', text: 'How?', choices: [] },
  ],
};

/** Starts a play and lets `elapsedSec` pass. `createFields` receives the partner. */
async function startFormat(format, createFields, elapsedSec = 10) {
  const partner = await createPartner(server);
  const campaign = await publishCampaign(server, partner, { format, ...(await createFields(partner)) });
  const buyer = await createUser(server);
  const play = await startPlay(buyer, campaign);
  server.clock.advanceBy(elapsedSec * SECOND_MS);
  return {
    buyer,
    campaign,
    play,
    getLossReason: async (answers) => (await finishPlay(buyer, play, answers)).lossReason,
    submitCode: async (code) => (await buyer.post(`/plays/${play.id}/finish`, { answers: { code } })).body,
  };
}

test.each([
  [[1, 1, 1, 1, 0], null],
  [[1, 1, 1, 0, 0], 'too_few_correct'],
  [[1, 1, 1], 'too_few_correct'],
])('Quiz answers %j give the loss reason %s', async (choiceIndexes, expectedReason) => {
  const { getLossReason } = await startFormat('quiz', () => ({ config: QUIZ }));

  expect(await getLossReason({ choiceIndexes })).toBe(expectedReason);
});

test.each([
  [60, 3, null],
  [59, 10, 'target_missed'],
  [60, 2.9, 'too_fast'],
])('%i taps in %d s give the loss reason %s', async (tapCount, elapsedSec, expectedReason) => {
  const { getLossReason } = await startFormat('tap', () => ({ config: { tapTarget: 60 } }), elapsedSec);

  expect(await getLossReason({ tapCount })).toBe(expectedReason);
});

test.each([
  [[1, 4], null],
  [[1, null], 'incomplete'],
  [[2, 4], 'incomplete'],
  [[1, 5], 'incomplete'],
])('Survey answers %j give the loss reason %s', async (choiceIndexes, expectedReason) => {
  const { getLossReason } = await startFormat('survey', () => ({ config: SURVEY }));

  expect(await getLossReason({ choiceIndexes })).toBe(expectedReason);
});

test.each([
  [[0, 1], 9, null],
  [[0], 9, 'incomplete'],
  [[0, 1], 8, 'too_fast'],
])(
  'Watch answers %j after %i s give the loss reason %s',
  async (choiceIndexes, elapsedSec, expectedReason) => {
    const checkpoints = [4, 9].map((atSec) => ({ atSec, text: 'Which?', choices: ['One', 'Two'] }));
    const createFields = async ({ owner }) => ({
      config: { videoUrl: await uploadVideo(owner), checkpoints },
    });
    const { getLossReason } = await startFormat('watch', createFields, elapsedSec);

    expect(await getLossReason({ choiceIndexes })).toBe(expectedReason);
  },
);

test.each([
  ['two different items', ([first, second]) => [first, second], null],
  ['one item twice', ([first]) => [first, first], 'incomplete'],
  ['an item of no catalogue', ([first]) => [first, crypto.randomUUID()], 'incomplete'],
])('opening %s in Market', async (_name, selectIds, expectedReason) => {
  const { play, getLossReason } = await startFormat('market', async ({ store }) => {
    await addItems(server, store.id, [{ name: 'Espresso' }, { name: 'Tea' }, { name: 'Juice' }]);
    return { config: { itemCount: 2 } };
  });

  expect(await getLossReason({ itemIds: selectIds(play.challenge.items.map(({ id }) => id)) })).toBe(
    expectedReason,
  );
});

describe('Puzzle', () => {
  const startPuzzle = () =>
    startFormat('puzzle', async ({ owner }) => ({ mediaUrl: await uploadImage(owner) }));

  function listSolvingSwaps(dealtTiles) {
    const tiles = [...dealtTiles];
    return dealtTiles.flatMap((_tile, boardIndex) => {
      const sourceIndex = tiles.indexOf(boardIndex);
      [tiles[boardIndex], tiles[sourceIndex]] = [boardIndex, tiles[boardIndex]];
      return sourceIndex === boardIndex ? [] : [[boardIndex, sourceIndex]];
    });
  }

  test('no tile is dealt at its own index', async () => {
    const { play } = await startPuzzle();

    expect(play.challenge.tiles.filter((tile, boardIndex) => tile === boardIndex)).toEqual([]);
  });

  test('swaps that solve the dealt shuffle win', async () => {
    const { play, getLossReason } = await startPuzzle();

    expect(await getLossReason({ swaps: listSolvingSwaps(play.challenge.tiles) })).toBeNull();
  });

  test('swaps that leave two tiles exchanged lose', async () => {
    const { play, getLossReason } = await startPuzzle();

    expect(await getLossReason({ swaps: listSolvingSwaps(play.challenge.tiles).slice(0, -1) })).toBe(
      'unsolved',
    );
  });
});

describe('Social', () => {
  const startSocial = () =>
    startFormat('social', () => ({ config: { secretCode: 'Jasmin7', linkUrl: 'example.com/post' } }));

  test('the code matches in any case and with digits of any script', async () => {
    const { submitCode } = await startSocial();

    expect((await submitCode(' JASMIN٧ ')).result).toBe('won');
  });

  test('a wrong code reports the tries that are left', async () => {
    const { submitCode } = await startSocial();

    expect(await submitCode('rose')).toMatchObject({ code: 'wrong_code', remainingAttemptCount: 2 });
  });

  test('repeating a wrong code costs no further try', async () => {
    const { submitCode } = await startSocial();
    await submitCode('rose');

    expect((await submitCode('rose')).remainingAttemptCount).toBe(2);
  });

  test('the third try can still win', async () => {
    const { submitCode } = await startSocial();
    for (const code of ['rose', 'lily']) await submitCode(code);

    expect((await submitCode('jasmin7')).result).toBe('won');
  });

  test('three wrong codes lose the play', async () => {
    const { submitCode } = await startSocial();
    for (const code of ['rose', 'lily', 'iris']) await submitCode(code);

    expect(await submitCode('jasmin7')).toMatchObject({ result: 'lost', lossReason: 'wrong_code' });
  });

  test('a link typed without its scheme becomes an https address', async () => {
    expect((await startSocial()).play.challenge.linkUrl).toBe('https://example.com/post');
  });
});

test.each([
  ['quiz', QUIZ, 'correctIndex'],
  ['social', { secretCode: 'topsecret' }, 'topsecret'],
])('no buyer response reveals the answers of a %s campaign', async (format, config, secret) => {
  const { buyer, campaign, play } = await startFormat(format, () => ({ config }));
  const paths = [
    '/feed?lat=36.878&lng=10.325&limit=50',
    `/offers/${campaign.id}`,
    `/stores/${campaign.storeIds[0]}/offers`,
    `/plays/${play.id}`,
  ];

  const bodies = [
    play,
    ...(await Promise.all(paths.map((path) => readBody(buyer.get(path))))),
    await finishPlay(buyer, play),
  ];

  expect(JSON.stringify(bodies)).not.toContain(secret);
});
