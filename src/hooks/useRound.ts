import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { isApiError, isConnectionError } from '../services/api';
import type { Answers, Round } from '../services/plays';
import { useIsOnline } from './useIsOnline';

const AUTOMATIC_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 1000;

interface Submission {
  answers: Answers;
  /** The server refuses an answer that comes sooner than this after the start, so the request waits. */
  minElapsedSec?: number;
}

export type RoundControls = ReturnType<typeof useRound>;

/** Sends a round's answers, and decides when its result is shown. */
export function useRound(round: Round, durationSec: number) {
  const latestAnswers = useRef(round.savedAnswers);
  const [isPlayerDone, setIsPlayerDone] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const submission = useMutation({
    async mutationFn({ answers, minElapsedSec = 0 }: Submission) {
      const delayMs = round.endsAt - (durationSec - minElapsedSec) * 1000 - Date.now();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      return round.submitAnswers(answers);
    },
    // Finishing is idempotent, so a lost response is safe to request again.
    retry: (failureCount, error) => isConnectionError(error) && failureCount < AUTOMATIC_RETRY_COUNT,
    retryDelay: RETRY_DELAY_MS,
  });

  function submitOnce(request: Submission) {
    if (!submission.isPending && !submission.isSuccess) submission.mutate(request);
  }

  function finishRound(answers: Answers, minElapsedSec?: number) {
    setIsPlayerDone(true);
    submitOnce({ answers, minElapsedSec });
  }

  function retrySubmission() {
    if (submission.variables) submitOnce(submission.variables);
  }

  const isOnline = useIsOnline();
  const retryUnanswered = useEffectEvent(() => {
    if (isConnectionError(submission.error)) retrySubmission();
  });
  useEffect(() => {
    if (isOnline) retryUnanswered();
  }, [isOnline]);

  // Also when a wrong code that was sent in time comes back late and leaves the play open.
  const isOverdue = hasTimedOut && (submission.isIdle || isApiError(submission.error, 'wrong_code'));
  const { mutate } = submission;
  useEffect(() => {
    if (isOverdue) mutate({ answers: latestAnswers.current });
  }, [isOverdue, mutate]);

  return {
    outcome: submission.data,
    error: submission.error,
    isSubmitting: submission.isPending,
    hasTimedOut,
    showsResult: (isPlayerDone || hasTimedOut) && submission.isSuccess,
    /** Keeps the progress for a restart, and for the submission when the time runs out. */
    saveAnswers(answers: Answers) {
      latestAnswers.current = answers;
      round.saveAnswers?.(answers);
    },
    /** Fetches the outcome for a game that shows it itself, and then calls `finishRound`. */
    requestOutcome: () => submitOnce({ answers: {} }),
    finishRound,
    finishAtTimeout: () => setHasTimedOut(true),
    retrySubmission,
  };
}
