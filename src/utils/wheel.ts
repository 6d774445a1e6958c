const WEDGE_COUNT = 8;

export interface Wedge {
  isWinning: boolean;
  /** Degrees clockwise from the pointer. */
  startAngle: number;
  sweepAngle: number;
}

/** Divides the wheel so that its winning wedges cover exactly `winProbability` of it, spread evenly. */
export function createWedges(winProbability: number): Wedge[] {
  const maxWinningCount = winProbability === 1 ? WEDGE_COUNT : WEDGE_COUNT - 1;
  const winningCount = Math.min(maxWinningCount, Math.max(1, Math.round(winProbability * WEDGE_COUNT)));
  const wedges: Wedge[] = [];
  let startAngle = 0;
  for (let index = 0; index < WEDGE_COUNT; index++) {
    const isWinning = (index * winningCount) % WEDGE_COUNT < winningCount;
    const sweepAngle = isWinning
      ? (360 * winProbability) / winningCount
      : (360 * (1 - winProbability)) / (WEDGE_COUNT - winningCount);
    wedges.push({ isWinning, startAngle, sweepAngle });
    startAngle += sweepAngle;
  }
  return wedges;
}

/**
 * Returns the clockwise rotation, from 0 to 360, that puts a wedge with the given outcome under the pointer,
 * or null when the wheel has none. `randomValue` is in [0, 1) and only picks among equivalent wedges.
 */
export function getLandingRotation(wedges: Wedge[], isWinning: boolean, randomValue: number): number | null {
  const candidates = wedges.filter((wedge) => wedge.isWinning === isWinning);
  const wedge = candidates[Math.floor(randomValue * candidates.length)];
  return wedge ? 360 - (wedge.startAngle + wedge.sweepAngle / 2) : null;
}
