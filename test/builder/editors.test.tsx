import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fakePlayer } from '../support/fakeVideo';
import { createPartner, createStore } from './fixtures';
import { openStep, pressControl, renderBuilder, typeText } from './renderBuilder';

async function renderEditor(formatName: string, routes = {}) {
  const rendered = await renderBuilder(routes);
  await pressControl('radio', formatName);
  await openStep('Content');
  return rendered;
}

afterEach(() => jest.restoreAllMocks());

it('keeps the correct answer marked when an earlier answer is removed', async () => {
  const { getSavedDraft } = await renderEditor('Quiz');
  await pressControl('button', 'Add an answer');
  for (const [index, text] of ['Tea', 'Juice', 'Coffee'].entries()) {
    await typeText(`Answer ${index + 1}`, text);
  }
  await pressControl('radio', 'Answer 3 is right');

  await pressControl('button', 'Remove answer 1');

  await waitFor(() =>
    expect(getSavedDraft()).toMatchObject({
      config: { questions: [{ choices: ['Juice', 'Coffee'], correctIndex: 1 }] },
    }),
  );
});

it('marks no answer once the correct one is removed', async () => {
  await renderEditor('Quiz');
  await pressControl('button', 'Add an answer');
  await pressControl('radio', 'Answer 2 is right');

  await pressControl('button', 'Remove answer 2');

  await waitFor(() => expect(screen.queryByRole('radio', { checked: true })).toBeNull());
});

it('asks for answers only in a choice question of a survey', async () => {
  await renderEditor('Survey');
  expect(screen.queryByLabelText('Answer 1')).toBeNull();

  await pressControl('radio', 'Choice');

  expect(await screen.findByLabelText('Answer 1')).toBeOnTheScreen();
});

it('puts a new checkpoint after the last one', async () => {
  const { getSavedDraft } = await renderEditor('Watch');
  await typeText('Pause the video at', '8');

  await pressControl('button', 'Add a question');

  await waitFor(() =>
    expect(getSavedDraft()).toMatchObject({ config: { checkpoints: [{ atSec: 8 }, { atSec: 13 }] } }),
  );
});

it('keeps the settings of a format while another is selected', async () => {
  await renderEditor('Social');
  await typeText('Secret code', 'OLIVE');

  await openStep('Format');
  await pressControl('radio', 'Tap');
  await pressControl('radio', 'Social');
  await openStep('Content');

  expect(await screen.findByLabelText('Secret code')).toHaveDisplayValue('OLIVE');
});

it('fills the item from a catalogue suggestion', async () => {
  await renderBuilder();
  await openStep('Reward');

  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Mint tea' }));

  expect(await screen.findByDisplayValue('Mint tea')).toBeOnTheScreen();
});

it('finds and deselects one of 1,000 stores', async () => {
  const stores = Array.from({ length: 1000 }, (_, index) =>
    createStore({ id: `s${index}`, name: `Branch ${index}` }),
  );
  await renderBuilder({}, createPartner(stores));
  await openStep('Reward');
  await pressControl('button', 'Stores: 1000 stores');

  await typeText('Search', 'branch 987');
  await pressControl('checkbox', 'Branch 987');
  await pressControl('button', 'Done');

  expect(await screen.findByRole('button', { name: 'Stores: 999 stores' })).toBeOnTheScreen();
});

it('shows the most that the campaign can cost', async () => {
  await renderBuilder();
  await openStep('Reward');
  await typeText('How many', '125');

  await openStep('Review');

  expect(await screen.findByText('37.500 DT')).toBeOnTheScreen();
});

it('warns of a checkpoint past the end of the video', async () => {
  await renderEditor('Watch', { 'POST /media': { url: '/media/1.mp4', kind: 'video' } });
  await pressControl('button', /video/);
  await screen.findByRole('button', { name: 'Replace' });
  act(() => void fakePlayer.emit('statusChange', { status: 'readyToPlay' }));

  await typeText('Pause the video at', '12');
  expect(screen.queryByText(/The video ends at/)).toBeNull();
  await typeText('Pause the video at', '13');
  expect(screen.getByText(/The video ends at 12/)).toBeOnTheScreen();
});

it('returns to the previous step on the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderEditor('Quiz');

  const isHandled = await act(async () => addListener.mock.lastCall[1]());

  expect(isHandled).toBe(true);
  expect(screen.getByRole('tab', { name: /Reward/ })).toBeSelected();
});

it('wraps the title, so that a long suggestion is not cut off', async () => {
  await renderEditor('Fortune');

  expect(screen.getByLabelText('Title')).toHaveProp('multiline', true);
});
