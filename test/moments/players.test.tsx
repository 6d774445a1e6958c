import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createOffer } from '../feed/fixtures';
import { createProblem } from '../support';
import { fakePlayer } from '../support/fakeVideo';
import { advanceTime, createLoss, FINISH_ROUTE, pressButton, startMoment } from './renderMoment';

const QUESTION = { text: 'Which bean?', choices: ['Arabica', 'Robusta'] };
const chooseAnswer = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const activateControl = (name: RegExp) => fireEvent(screen.getByLabelText(name), 'accessibilityAction');
const findWonBanner = () => screen.findByRole('heading', { name: 'Won' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('players, operated as a screen reader does', () => {
  it('Fortune holds the result back until the wheel has stopped', async () => {
    await startMoment({ format: 'fortune' });
    pressButton('Spin');
    await advanceTime(1000);
    expect(screen.queryByText('Won')).toBeNull();
    expect(await findWonBanner()).toBeOnTheScreen();
  });

  it('Fortune shows the stock from before the spin while the wheel turns', async () => {
    const { api } = await startMoment({ format: 'fortune' });
    await advanceTime(100);
    api.routes['GET /offers/{id}'] = createOffer({ stockLeft: 7 });
    pressButton('Spin');
    await advanceTime(100);
    await advanceTime(500);
    expect(screen.getByText(/8 coupons left/)).toBeOnTheScreen();
  });

  it('Reveal can be uncovered with a button', async () => {
    await startMoment({ format: 'reveal' });
    pressButton('Reveal it all');
    expect(await findWonBanner()).toBeOnTheScreen();
  });

  it('Tap waits until its rate is one that the server accepts', async () => {
    const { getSubmissions } = await startMoment({ format: 'tap', tapTarget: 60 });
    for (let index = 0; index < 10; index++) activateControl(/^Tap:/);
    await advanceTime(2000);
    expect(getSubmissions()).toEqual([]);
    await advanceTime(1100);
    expect(getSubmissions()).toEqual([{ answers: { tapCount: 60 } }]);
  });

  it('Tap counts a VoiceOver double tap as six taps', async () => {
    const { getSubmissions } = await startMoment({ format: 'tap', tapTarget: 6 });
    fireEvent(screen.getByLabelText(/^Tap:/), 'accessibilityTap');
    await advanceTime(1000);
    expect(getSubmissions()).toEqual([{ answers: { tapCount: 6 } }]);
  });

  it('Quiz sends an answer that was changed by going back', async () => {
    const { getSubmissions } = await startMoment({
      format: 'quiz',
      questions: [QUESTION, QUESTION],
      requiredCorrectCount: 2,
    });
    chooseAnswer('Arabica');
    pressButton('Next');
    pressButton('Previous question');
    chooseAnswer('Robusta');
    pressButton('Next');
    chooseAnswer('Arabica');
    pressButton('Finish');
    await findWonBanner();
    expect(getSubmissions()).toEqual([{ answers: { choiceIndexes: [1, 0] } }]);
  });

  it('Survey sends a rating as its index', async () => {
    const { getSubmissions } = await startMoment({
      format: 'survey',
      questions: [{ kind: 'rating', text: 'Our coffee?', choices: [] }],
    });
    chooseAnswer('5 out of 5');
    pressButton('Finish');
    await findWonBanner();
    expect(getSubmissions()).toEqual([{ answers: { choiceIndexes: [4] } }]);
  });

  it('Social keeps a wrong code in the field and shows the tries left', async () => {
    await startMoment(
      { format: 'social', hint: '', linkUrl: null },
      createProblem(422, 'wrong_code', { remainingAttemptCount: 2 }),
    );
    fireEvent.changeText(screen.getByLabelText('Secret code'), 'FIG');
    pressButton('Unlock');
    expect(await screen.findByText('2 tries left')).toBeOnTheScreen();
    expect(screen.getByLabelText('Secret code')).toHaveDisplayValue('FIG');
  });

  it('Social drops the banner above its hint while the keyboard is open', async () => {
    await startMoment({ format: 'social', hint: 'It grows on a tree', linkUrl: null });
    expect(screen.getByText('Hint', { includeHiddenElements: true })).toBeOnTheScreen();
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
    expect(screen.queryByText('Hint', { includeHiddenElements: true })).toBeNull();
  });

  it('Market counts an item once, however often it is opened', async () => {
    const price = { amountMinor: 4500, currency: 'TND', exponent: 3 } as const;
    const items = ['Milk', 'Eggs'].map((name) => ({
      id: name,
      name,
      description: '',
      categoryName: '',
      imageUrl: null,
      price,
    }));
    await startMoment({ format: 'market', itemCount: 2, items });
    for (let index = 0; index < 2; index++) {
      fireEvent.press(screen.getByText('Milk'));
      pressButton('Keep browsing');
    }
    expect(screen.getByText('1 of 2 opened')).toBeOnTheScreen();
  });

  it('Puzzle sends the swaps that solved it', async () => {
    const { getSubmissions } = await startMoment({
      format: 'puzzle',
      imageUrl: null,
      tiles: [4, 1, 2, 3, 0, 5, 6, 7, 8],
    });
    activateControl(/Tile 5 in position 1/);
    activateControl(/Tile 1 in position 5/);
    await findWonBanner();
    expect(getSubmissions()).toEqual([{ answers: { swaps: [[0, 4]] } }]);
  });

  it('Watch pauses at a checkpoint and asks its question', async () => {
    await startMoment({
      format: 'watch',
      videoUrl: '/media/1.mp4',
      checkpoints: [{ ...QUESTION, atSec: 4 }],
    });
    act(() => void fakePlayer.emit('timeUpdate', { currentTime: 3.9 }));
    expect(screen.queryByText(QUESTION.text)).toBeNull();
    act(() => void fakePlayer.emit('timeUpdate', { currentTime: 4.1 }));
    expect(screen.getByText(QUESTION.text)).toBeOnTheScreen();
    expect(fakePlayer.pause).toHaveBeenCalled();
  });

  it('Watch asks every checkpoint that lies past the end of the video', async () => {
    await startMoment({
      format: 'watch',
      videoUrl: '/media/1.mp4',
      checkpoints: [
        { ...QUESTION, atSec: 15 },
        { ...QUESTION, text: 'Which city?', atSec: 20 },
      ],
    });
    act(() => void fakePlayer.emit('playToEnd', {}));
    chooseAnswer('Arabica');
    await advanceTime(1000);
    expect(await screen.findByText('Which city?')).toBeOnTheScreen();
  });
});

describe('round', () => {
  it('sends the progress and says that time ran out when the clock passed the end in the background', async () => {
    const { getSubmissions } = await startMoment(
      { format: 'tap', tapTarget: 60 },
      createLoss('target_missed'),
    );
    activateControl(/^Tap:/);
    jest.setSystemTime(Date.now() + 46_000);
    expect(await screen.findByText('Time ran out')).toBeOnTheScreen();
    expect(getSubmissions()).toEqual([{ answers: { tapCount: 6 } }]);
  });

  it('leaves the result of a play that a link opened in Partner mode', async () => {
    const { navigation } = await startMoment({ format: 'reveal' }, createLoss('draw_lost'), 'partner');
    pressButton('Reveal it all');
    fireEvent.press(await screen.findByRole('button', { name: 'Back to offers' }));
    expect(navigation.getCurrentRoute()?.name).toBe('Previous');
  });

  it('asks before a back action leaves the game', async () => {
    const { navigation } = await startMoment({ format: 'fortune' });
    act(() => navigation.goBack());
    expect(screen.getByText('Leave the game?')).toBeOnTheScreen();
  });

  it('shows the result when a failed submission is retried', async () => {
    const { api } = await startMoment({ format: 'reveal' }, createProblem(503, 'service_unavailable'));
    pressButton('Reveal it all');
    await screen.findByRole('button', { name: 'Retry' });
    api.routes[FINISH_ROUTE] = createLoss('draw_lost');
    pressButton('Retry');
    expect(await screen.findByText('No luck this time')).toBeOnTheScreen();
  });
});
