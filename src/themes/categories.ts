import { formatStyles } from './formats';

export const categoryStyles = {
  restaurant: { ...formatStyles.watch, icon: 'silverware-fork-knife' },
  cafe: { ...formatStyles.fortune, icon: 'coffee' },
  boutique: { ...formatStyles.social, icon: 'hanger' },
  beauty: { ...formatStyles.reveal, icon: 'lipstick' },
  retail: { ...formatStyles.puzzle, icon: 'basket' },
} as const;

export type CategoryName = keyof typeof categoryStyles;

export const CATEGORY_NAMES: CategoryName[] = ['cafe', 'restaurant', 'beauty', 'boutique', 'retail'];
