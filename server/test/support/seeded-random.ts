import { createHash } from 'node:crypto';

/** A reproducible `RandomSource`. */
export function createSeededRandom(seed: string) {
  let drawCount = 0;
  return {
    nextInteger(exclusiveMaximum: number) {
      const digest = createHash('sha256').update(`${seed}:${drawCount++}`).digest();
      return digest.readUIntBE(0, 6) % exclusiveMaximum;
    },
  };
}
