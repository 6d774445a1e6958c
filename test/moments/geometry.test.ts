import fc from 'fast-check';
import {
  createFoil,
  FOIL_COLUMN_COUNT,
  FOIL_ROW_COUNT,
  getFoilPath,
  scratchFoil,
} from '../../src/utils/foil';
import { createWedges, getLandingRotation } from '../../src/utils/wheel';

const SEEDED = { seed: 3, numRuns: 200 };
const probabilities = fc.integer({ min: 1, max: 1000 }).map((permille) => permille / 1000);

describe('wheel', () => {
  it('gives the winning wedges exactly the share of the odds', () => {
    fc.assert(
      fc.property(probabilities, (winProbability) => {
        const winningWedges = createWedges(winProbability).filter((wedge) => wedge.isWinning);
        expect(winningWedges.reduce((sum, wedge) => sum + wedge.sweepAngle, 0)).toBeCloseTo(
          360 * winProbability,
        );
      }),
      SEEDED,
    );
  });

  it('lands the pointer on a wedge with the given outcome', () => {
    const randomValues = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
    fc.assert(
      fc.property(
        probabilities.filter((value) => value < 1),
        fc.boolean(),
        randomValues,
        (winProbability, isWinning, randomValue) => {
          const wedges = createWedges(winProbability);
          const pointerAngle = 360 - (getLandingRotation(wedges, isWinning, randomValue) ?? NaN);
          expect(wedges.findLast((wedge) => wedge.startAngle <= pointerAngle)?.isWinning).toBe(isWinning);
        },
      ),
      SEEDED,
    );
  });

  it('has no losing wedge at odds of 1', () => {
    expect(getLandingRotation(createWedges(1), false, 0)).toBeNull();
  });
});

describe('foil', () => {
  const cells = scratchFoil(createFoil(), { x: 0, y: 20 }, { x: FOIL_COLUMN_COUNT, y: 20 });

  it('leaves no gap along one fast stroke', () => {
    expect(cells.slice(20 * FOIL_COLUMN_COUNT, 21 * FOIL_COLUMN_COUNT)).not.toContain(true);
  });

  it('draws one line for each row that is still covered', () => {
    expect(getFoilPath(cells).match(/M/g)).toHaveLength(FOIL_ROW_COUNT - 8);
  });
});
