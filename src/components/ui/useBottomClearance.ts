import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../themes';

const TAB_BAR_CONTENT_HEIGHT = 76;

export function useTabBarHeight(): number {
  return TAB_BAR_CONTENT_HEIGHT + Math.max(useSafeAreaInsets().bottom - spacing.md, spacing.xs);
}

/** Returns the bottom padding that keeps content clear of the tab bar, or of the home indicator outside the tabs. */
export function useBottomClearance(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = useTabBarHeight();
  const insets = useSafeAreaInsets();
  return isInsideTabs ? tabBarHeight + spacing.lg : Math.max(insets.bottom, spacing.md) + spacing.sm;
}
