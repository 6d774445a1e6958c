import { screen, waitFor } from '@testing-library/react-native';
import { createProblem, setOnline } from '../support';
import {
  CREATE_ROUTE,
  echoDraft,
  openStep,
  pressControl,
  PUBLISH_ROUTE,
  renderBuilder,
  REPLACE_ROUTE,
  typeText,
} from './renderBuilder';

async function pressPublish() {
  await openStep('Review');
  await pressControl('button', 'Publish');
}

describe('drafts', () => {
  it('leaves no draft after only a look at the formats', async () => {
    const { api, navigation } = await renderBuilder();
    await pressControl('radio', 'Quiz');

    await pressControl('button', 'Close');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Previous'));
    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('saves the last change before closing', async () => {
    const { navigation, getSavedDraft } = await renderBuilder();
    await openStep('Reward');
    await typeText('Discount', '35');

    await pressControl('button', 'Close');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Previous'));
    expect(getSavedDraft()).toMatchObject({ reward: { percent: 35 } });
  });

  it('asks before closing when the draft cannot be saved', async () => {
    await renderBuilder();
    await setOnline(false);
    await openStep('Reward');

    await pressControl('button', 'Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('repeats a failed creation with the same idempotency key', async () => {
    const { api } = await renderBuilder({ [CREATE_ROUTE]: createProblem(500, 'internal_error') });
    await openStep('Reward');
    await screen.findByText('Your latest changes aren’t saved yet.');
    api.routes[CREATE_ROUTE] = echoDraft;

    await pressControl('button', 'Retry');

    await waitFor(() => expect(api.getRequests(CREATE_ROUTE)).toHaveLength(2));
    const [firstKey, secondKey] = api
      .getRequests(CREATE_ROUTE)
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(secondKey).toBe(firstKey);
  });
});

describe('publishing', () => {
  const refusal = createProblem(422, 'validation_failed', {
    errors: [
      { field: 'durationSec', code: 'too_small', limit: 30 },
      { field: 'stockTotal', code: 'too_small', limit: 1 },
    ],
  });

  it('marks each step with a broken rule and opens the first', async () => {
    await renderBuilder({ [PUBLISH_ROUTE]: refusal });

    await pressPublish();

    expect(await screen.findByText('Must be at least 1')).toBeOnTheScreen();
    expect(screen.getAllByRole('tab', { name: /(Reward|Content), needs a fix/ })).toHaveLength(2);
  });

  it('unmarks a step once its field is changed', async () => {
    await renderBuilder({ [PUBLISH_ROUTE]: refusal });
    await pressPublish();
    await screen.findByText('Must be at least 1');

    await typeText('How many', '5');

    expect(await screen.findByRole('tab', { name: 'Step 2 of 4: Reward' })).toBeOnTheScreen();
  });

  it('does not publish while a minimum spend cannot be read', async () => {
    const { api } = await renderBuilder({ 'POST /campaigns/{id}/previews': {} });
    await openStep('Reward');
    await typeText('Minimum spend (optional)', '1.2.3');

    await pressPublish();

    expect(await screen.findByText('Check this value')).toBeOnTheScreen();
    expect(api.getRequests(PUBLISH_ROUTE)).toEqual([]);
  });

  it('leads to Billing when a payment is overdue', async () => {
    const { navigationActions } = await renderBuilder({
      [PUBLISH_ROUTE]: createProblem(402, 'payment_overdue'),
    });
    await pressPublish();
    await screen.findByText(/overdue fees/);

    await pressControl('button', 'Billing');

    await waitFor(() => expect(navigationActions).toMatchObject([{ params: { screen: 'Billing' } }]));
  });

  it('repeats a publication without saving the unchanged draft again', async () => {
    const { api } = await renderBuilder({ [PUBLISH_ROUTE]: createProblem(502, 'unknown') });
    await pressPublish();
    await screen.findByText('Something went wrong. Try again.');

    await pressControl('button', 'Publish');

    await waitFor(() => expect(api.getRequests(PUBLISH_ROUTE)).toHaveLength(2));
    expect(api.getRequests(REPLACE_ROUTE)).toEqual([]);
  });
});
