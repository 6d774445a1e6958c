import { act, fireEvent, screen } from '@testing-library/react-native';
import type { AppMode } from '../../src/context/AppModeContext';
import { MomentScreen } from '../../src/screens/moments/MomentScreen';
import type { Challenge } from '../../src/services/plays';
import { createOffer } from '../feed/fixtures';
import { renderScreen } from '../support';

export const FINISH_ROUTE = 'POST /plays/{id}/finish';
const WIN = { id: 'play-1', result: 'won', lossReason: null, coupon: null, nextPlayAt: null };

export const createLoss = (lossReason: string) => ({ ...WIN, result: 'lost', lossReason });
export const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
export const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders a moment and starts it. The server answers its finish with `outcome`. */
export async function startMoment(challenge: Challenge, outcome: object = WIN, mode: AppMode = 'buyer') {
  const offer = createOffer({
    format: challenge.format,
    videoUrl: 'videoUrl' in challenge ? challenge.videoUrl : null,
  });
  const play = {
    id: 'play-1',
    campaignId: offer.id,
    result: null,
    challenge,
    remainingAttemptCount: 3,
    remainingMs: 45_000,
  };
  const rendered = await renderScreen(MomentScreen, {
    mode,
    params: { campaignId: offer.id },
    routes: { 'GET /offers/{id}': offer, 'POST /campaigns/{id}/plays': play, [FINISH_ROUTE]: outcome },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));
  await screen.findByRole('timer');
  return {
    ...rendered,
    getSubmissions: () => rendered.api.getRequests(FINISH_ROUTE).map((request) => request.body),
  };
}
