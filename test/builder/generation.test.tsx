import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createProblem } from '../support';
import { openStep, pressControl, renderBuilder, typeText } from './renderBuilder';

const GENERATE_ROUTE = 'POST /ai/draft';

const generatedDraft = {
  draft: {
    format: 'watch',
    config: {
      videoUrl: null,
      checkpoints: [{ text: 'Tea or coffee?', choices: ['Tea', 'Coffee'], atSec: 4 }],
    },
    title: 'A minute in our kitchen',
    storeIds: ['store-1'],
    reward: { type: 'freeItem', itemName: 'Mint tea' },
    stockTotal: 50,
    winProbability: 1,
  },
  forecast: {
    expectedPlayCount: 60,
    expectedWinCount: 45,
    expectedRedemptionCount: 18,
    expectedCost: { amountMinor: 5400, currency: 'TND', exponent: 3 },
  },
  explanation: 'Plan on 45 wins.',
  missingInputs: ['video'],
};

async function renderGeneratedDraft() {
  const rendered = await renderBuilder({ [GENERATE_ROUTE]: generatedDraft });
  await pressControl('radio', 'Watch');
  await pressControl('button', 'AI draft');
  await screen.findByText('Plan on 45 wins.');
  return rendered;
}

async function typeTitleAndRequestDraft() {
  await openStep('Content');
  await typeText('Title', 'My own title');
  await openStep('Format');
  await pressControl('button', 'AI draft');
}

it('says what the partner must still supply', async () => {
  await renderGeneratedDraft();
  expect(screen.getByText('Add your video before you publish.')).toBeOnTheScreen();
});

it('says why a game with a task forecasts fewer wins than its odds imply', async () => {
  await renderGeneratedDraft();
  expect(screen.getByText('This allows for buyers who don’t complete the game.')).toBeOnTheScreen();
});

it('fills the editor with the generated content', async () => {
  await renderGeneratedDraft();
  await openStep('Content');
  expect(await screen.findByDisplayValue('Tea or coffee?')).toBeOnTheScreen();
});

it('replaces an unedited draft without asking', async () => {
  const { api } = await renderGeneratedDraft();
  await pressControl('button', 'Another draft');
  await waitFor(() => expect(api.getRequests(GENERATE_ROUTE)).toHaveLength(2));
});

it('withdraws the forecast once the stock is changed', async () => {
  await renderGeneratedDraft();
  await openStep('Reward');
  await typeText('How many', '500');
  await openStep('Review');
  expect(await screen.findByText(/You changed the coupons/)).toBeOnTheScreen();
});

it('asks before replacing typed content', async () => {
  const { api } = await renderBuilder({ [GENERATE_ROUTE]: generatedDraft });
  await typeTitleAndRequestDraft();
  expect(await screen.findByText('Replace what you entered?')).toBeOnTheScreen();
  expect(api.getRequests(GENERATE_ROUTE)).toEqual([]);
});

it('keeps the input when generation fails', async () => {
  await renderBuilder({ [GENERATE_ROUTE]: createProblem(502, 'draft_failed') });
  await typeTitleAndRequestDraft();
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Replace' }));
  await screen.findByText('Could not read, add manually');

  await openStep('Content');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('My own title');
});
