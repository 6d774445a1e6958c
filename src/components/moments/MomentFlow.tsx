import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTimeout } from '../../hooks/useTimeout';
import type { Offer } from '../../services/offers';
import type { Outcome, Round } from '../../services/plays';
import { getAvailability } from '../../utils/availability';
import { MomentIntro } from './MomentIntro';
import { MomentRound } from './MomentRound';
import { MomentVideoProvider } from './parts/MomentVideo';

interface MomentFlowProps {
  offer: Offer;
  isPreview?: boolean;
  /** Reopens a play that a restart interrupted, which may have a result by now. */
  isResuming?: boolean;
  startRound: () => Promise<Round | Outcome>;
  renderResult: (outcome: Outcome) => ReactNode;
}

/** Introduction, game, result. */
export function MomentFlow({
  offer,
  isPreview = false,
  isResuming = false,
  startRound,
  renderResult,
}: MomentFlowProps) {
  const start = useMutation({ mutationFn: startRound });
  const [outcome, setOutcome] = useState<Outcome>();
  // The clock of an open play is running, so its introduction is skipped.
  const [hasOpenPlay] = useState(() => getAvailability(offer, Date.now()).state === 'resumable');
  useTimeout(start.mutate, isResuming || hasOpenPlay ? 0 : null);

  const state = outcome ?? start.data;
  if (state && 'result' in state) return renderResult(state);

  const step = state ? (
    <MomentRound offer={offer} round={state} isPreview={isPreview} onResult={setOutcome} />
  ) : (
    <MomentIntro
      isResuming={isResuming}
      offer={offer}
      isPreview={isPreview}
      isStarting={start.isPending}
      error={start.error}
      onStart={start.mutate}
    />
  );
  return offer.videoUrl ? <MomentVideoProvider url={offer.videoUrl}>{step}</MomentVideoProvider> : step;
}
