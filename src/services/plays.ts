import type { QueryClient } from '@tanstack/react-query';
import { api, type Schemas } from './api';
import { invalidateOffers } from './offers';
import { getStoredValue, setStoredValue } from './storage';
import { saveCoupon } from './wallet';

export type Answers = Schemas['Answers'];
export type Challenge = Schemas['Challenge'];
/** A preview's outcome has no coupon and no cooldown. */
export type Outcome = Schemas['PreviewOutcome'] &
  Partial<Pick<Schemas['PlayOutcome'], 'coupon' | 'nextPlayAt'>>;

/** A running game: a buyer's play or a partner's preview. */
export interface Round {
  challenge: Challenge;
  /** The end of the countdown, in epoch milliseconds on the phone's clock. */
  endsAt: number;
  remainingAttemptCount: number;
  /** The progress made before an interruption. */
  savedAnswers: Answers;
  saveAnswers?: (answers: Answers) => void;
  submitAnswers: (answers: Answers) => Promise<Outcome>;
}

/** What is kept on the device from the start of a play until its result has been shown. */
interface PendingPlay {
  campaignId: string;
  playId: string;
  answers: Answers;
  /** False after the buyer chose to leave, so that only an interrupted play reopens by itself. */
  reopensOnLaunch: boolean;
}

const PENDING_PLAY_KEY = 'account:pendingPlay';
export const MAX_CODE_ATTEMPT_COUNT = 3;

function getPendingPlay(): PendingPlay | undefined {
  return getStoredValue<PendingPlay>(PENDING_PLAY_KEY);
}

export function getInterruptedPlay(): PendingPlay | undefined {
  const pendingPlay = getPendingPlay();
  return pendingPlay?.reopensOnLaunch ? pendingPlay : undefined;
}

export function stopReopeningPlay(): void {
  const pendingPlay = getInterruptedPlay();
  if (pendingPlay) void setStoredValue(PENDING_PLAY_KEY, { ...pendingPlay, reopensOnLaunch: false });
}

/** Resolves once a won coupon is on disk, so that it shows offline from the moment the buyer learns of it. */
async function storeOutcome(queryClient: QueryClient, outcome: Outcome): Promise<Outcome> {
  if (outcome.coupon) await saveCoupon(queryClient, outcome.coupon);
  invalidateOffers(queryClient);
  return outcome;
}

async function createRound(queryClient: QueryClient, play: Schemas['Play']): Promise<Round | Outcome> {
  const { id: playId, campaignId, challenge, result } = play;
  if (!challenge || result) return storeOutcome(queryClient, { ...play, result: result ?? 'abandoned' });

  const endsAt = Date.now() + play.remainingMs;
  const pendingPlay = getPendingPlay();
  const savedAnswers = pendingPlay?.playId === playId ? pendingPlay.answers : {};
  const storeAnswers = (answers: Answers) =>
    setStoredValue(PENDING_PLAY_KEY, {
      campaignId,
      playId,
      answers,
      reopensOnLaunch: true,
    } satisfies PendingPlay);
  await storeAnswers(savedAnswers);
  return {
    challenge,
    endsAt,
    remainingAttemptCount: play.remainingAttemptCount,
    savedAnswers,
    saveAnswers: (answers) => void storeAnswers(answers),
    submitAnswers: async (answers) =>
      storeOutcome(
        queryClient,
        await api.post('/plays/{playId}/finish', { path: { playId }, body: { answers } }),
      ),
  };
}

/** Starts a play, or resumes the open one. A sold-out campaign answers with an outcome at once. */
export async function startPlay(queryClient: QueryClient, campaignId: string): Promise<Round | Outcome> {
  try {
    return await createRound(
      queryClient,
      await api.post('/campaigns/{campaignId}/plays', { path: { campaignId } }),
    );
  } finally {
    // A refusal also means that the cached offer is out of date.
    invalidateOffers(queryClient);
  }
}

/** Continues an interrupted play, or returns its stored outcome. */
export async function resumePlay(queryClient: QueryClient, playId: string): Promise<Round | Outcome> {
  return createRound(queryClient, await api.get('/plays/{playId}', { path: { playId } }));
}
