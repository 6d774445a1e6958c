import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../themes';

/** Returns the distance from the top of the window to a screen's header. */
export function useTopClearance(): number {
  return Math.max(useSafeAreaInsets().top, spacing.md);
}
