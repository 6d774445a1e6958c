import { z } from 'zod';
import { findRequiredViolations } from '../http/violations.js';
import { shuffleItems, type RandomSource } from '../random.js';
import type { FormatRules } from './rules.js';

const TILE_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8];

export const PuzzleConfigSchema = z.object({});

export const PuzzleChallengeSchema = z
  .object({
    format: z.literal('puzzle'),
    imageUrl: z.string().nullable(),
    tiles: z
      .array(z.int())
      .length(TILE_INDEXES.length)
      .describe('tiles[boardIndex] is the index of the image tile shown there, row by row'),
  })
  .meta({ id: 'PuzzleChallenge' });

/** Moves each tile along one random cycle, so that no tile starts at its own index and every deal needs 8 swaps. */
function dealTiles(random: RandomSource): number[] {
  const cycle = shuffleItems(random, TILE_INDEXES);
  return TILE_INDEXES.map((boardIndex) => cycle.at(cycle.indexOf(boardIndex) - 1) ?? boardIndex);
}

function swapTiles(tiles: number[], [firstIndex = 0, secondIndex = 0]: number[]): number[] {
  return tiles.with(firstIndex, tiles[secondIndex] ?? 0).with(secondIndex, tiles[firstIndex] ?? 0);
}

export const puzzleRules: FormatRules<
  z.output<typeof PuzzleConfigSchema>,
  z.output<typeof PuzzleChallengeSchema>
> = {
  odds: 'optional',
  findViolations: (_config, { mediaUrl }) => findRequiredViolations('mediaUrl', mediaUrl),
  createChallenge: (_config, { mediaUrl }, random) => ({
    format: 'puzzle',
    imageUrl: mediaUrl,
    tiles: dealTiles(random),
  }),
  findLossReason({ challenge, answers: { swaps = [] } }) {
    const finalTiles = swaps.reduce(swapTiles, challenge.tiles);
    return finalTiles.every((tileIndex, boardIndex) => tileIndex === boardIndex) ? null : 'unsolved';
  },
};
