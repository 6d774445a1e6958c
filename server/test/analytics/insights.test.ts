import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { suppressSmallGroups } from '../../src/analytics/suppression.js';
import { DAY_MS, HOUR_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import { createPartner, createUser, playCampaign, publishCampaign } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const SURVEY = {
  format: 'survey',
  config: { questions: [{ kind: 'choice', text: 'When?', choices: ['Morning', 'Noon', 'Evening'] }] },
};

async function createCampaign(fields = {}) {
  const partner = await createPartner(server);
  return { ...partner, campaign: await publishCampaign(server, partner, fields) };
}

function addPlayers({ campaign }, count, { answers = {}, ...profile }) {
  return Promise.all(
    Array.from({ length: count }, async () => {
      const buyer = await createUser(server);
      await readBody(buyer.patch('/me', profile));
      await playCampaign(buyer, campaign, answers);
      return buyer;
    }),
  );
}

async function refreshSegments({ owner, brand }) {
  await server.runJob('refresh_insights');
  return (await readBody(owner.get(`/brands/${brand.id}/insights`))).segments;
}

describe('suppression', () => {
  test.each([
    [
      [12, 10, 30],
      [12, 10, 30],
    ],
    [
      [3, 4, 30],
      [null, null, 30],
    ],
    [
      [9, 15, 30],
      [null, null, 30],
    ],
    [
      [9, 9, 15, 30],
      [null, null, null, 30],
    ],
    [[4], [null]],
  ])('%j is shown as %j', (counts, expectedCounts) => {
    expect(suppressSmallGroups(counts)).toEqual(expectedCounts);
  });

  test('no count under 10 is shown and no count is the only hidden one', () => {
    const property = fc.property(fc.array(fc.nat(30), { minLength: 2, maxLength: 6 }), (counts) => {
      const visibleCounts = suppressSmallGroups(counts).filter((count) => count !== null);
      return visibleCounts.every((count) => count >= 10) && visibleCounts.length !== counts.length - 1;
    });

    expect(fc.check(property, { seed: 7 }).counterexample).toBeNull();
  });
});

test('age bands count distinct people and hide small groups', async () => {
  const partner = await createCampaign();
  const [repeatPlayer] = await addPlayers(partner, 10, { ageBand: '18-24' });
  await addPlayers(partner, 2, { ageBand: '55+' });
  server.clock.advanceBy(DAY_MS);
  await playCampaign(repeatPlayer, partner.campaign);

  const { ageBands } = await refreshSegments(partner);

  expect(ageBands.map(({ peopleCount }) => peopleCount)).toEqual([10, null, null, null, null]);
});

test('spellings of an area are merged', async () => {
  const partner = await createCampaign();
  await addPlayers(partner, 6, { homeArea: 'Sidi Bou Saïd' });
  await addPlayers(partner, 4, { homeArea: 'sidi-bou said' });

  expect((await refreshSegments(partner)).areas).toEqual([{ name: 'Sidi Bou Saïd', peopleCount: 10 }]);
});

test('a small area is not named and cannot be derived', async () => {
  const partner = await createCampaign();
  await addPlayers(partner, 10, { homeArea: 'La Marsa' });
  await addPlayers(partner, 1, { homeArea: 'Rue de la Mer' });

  expect((await refreshSegments(partner)).areas).toEqual([
    { name: 'La Marsa', peopleCount: null },
    { name: null, peopleCount: null },
  ]);
});

test('a new player changes nothing until the next day, even if the job is repeated', async () => {
  const partner = await createCampaign();
  await addPlayers(partner, 10, { ageBand: '25-34' });
  await refreshSegments(partner);
  await addPlayers(partner, 1, { ageBand: '25-34' });

  server.clock.advanceBy(HOUR_MS);
  const sameDayTotal = (await refreshSegments(partner)).ageTotal;
  server.clock.advanceBy(DAY_MS);

  expect([sameDayTotal, (await refreshSegments(partner)).ageTotal]).toEqual([10, 11]);
});

test('survey results count the latest answer of each person', async () => {
  const partner = await createCampaign(SURVEY);
  const [buyer] = await addPlayers(partner, 11, { answers: { choiceIndexes: [0] } });
  server.clock.advanceBy(DAY_MS);
  await playCampaign(buyer, partner.campaign, { choiceIndexes: [2] });
  await server.runJob('refresh_insights');

  const { results } = await readBody(partner.owner.get(`/campaigns/${partner.campaign.id}/survey-results`));

  expect([
    results.respondentCount,
    ...results.questions[0].choices.map(({ peopleCount }) => peopleCount),
  ]).toEqual([11, 10, null, null]);
});

test('there are no results before the first refresh', async () => {
  const { owner, brand } = await createCampaign();

  expect(await readBody(owner.get(`/brands/${brand.id}/insights`))).toEqual({
    minGroupSize: 10,
    computedAt: null,
    segments: null,
  });
});
