interface PlayTimes {
  nextPlayAt?: string | null;
  resumableUntil?: string | null;
}

type Availability = { state: 'playable' | 'resumable' } | { state: 'cooldown'; nextPlayAt: string };

/** Compares with `now` instead of trusting the response, because a cached offer can outlive its cooldown. */
export function getAvailability({ nextPlayAt, resumableUntil }: PlayTimes, now: number): Availability {
  if (resumableUntil && Date.parse(resumableUntil) > now) return { state: 'resumable' };
  if (nextPlayAt && Date.parse(nextPlayAt) > now) return { state: 'cooldown', nextPlayAt };
  return { state: 'playable' };
}
