import { getRewardSummary } from '../../src/utils/rewards';
import { createOffer } from './fixtures';

it('summarizes a discount with no item as one phrase', () => {
  expect(getRewardSummary({ ...createOffer().reward, itemName: null })).toBe('25% off the whole order');
});
