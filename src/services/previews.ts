import { useQuery } from '@tanstack/react-query';
import { api, ApiError, type Schemas } from './api';
import { MAX_CODE_ATTEMPT_COUNT, type Answers, type Round } from './plays';

export function usePreview(campaignId: string) {
  return useQuery({
    queryKey: ['previews', campaignId],
    queryFn: ({ signal }) => api.post('/campaigns/{campaignId}/previews', { path: { campaignId }, signal }),
    // Each visit shows the draft as it was just saved.
    gcTime: 0,
  });
}

/** The server stores nothing about a preview, so its clock and its tries are counted here. */
export function createPreviewRound({ offer, challenge }: Schemas['Preview']): Round {
  const startedAt = Date.now();
  let remainingAttemptCount = MAX_CODE_ATTEMPT_COUNT;

  async function submitAnswers(answers: Answers) {
    const outcome = await api.post('/campaigns/{campaignId}/previews/finish', {
      path: { campaignId: offer.id },
      body: { challenge, answers, elapsedSec: (Date.now() - startedAt) / 1000 },
    });
    if (outcome.lossReason !== 'wrong_code') return outcome;
    remainingAttemptCount -= 1;
    if (remainingAttemptCount === 0) return outcome;
    const detail = 'answers.code does not match the secret code.';
    throw new ApiError({ status: 422, code: 'wrong_code', detail, remainingAttemptCount });
  }

  return {
    challenge,
    endsAt: startedAt + offer.durationSec * 1000,
    remainingAttemptCount,
    savedAnswers: {},
    submitAnswers,
  };
}
