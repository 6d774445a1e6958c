import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../themes';

const TAB_BAR_CONTENT_HEIGHT = 76;
/** The top of the iOS inset is empty, whereas Android's three-button bar fills all of its inset. */
const INSET_OVERLAP = Platform.OS === 'ios' ? spacing.md : 0;

export function useIsInsideTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

export function useTabBarHeight(): number {
  return TAB_BAR_CONTENT_HEIGHT + Math.max(useSafeAreaInsets().bottom - INSET_OVERLAP, spacing.xs);
}

/** Returns the bottom padding that keeps content clear of the tab bar, or of the home indicator outside the tabs. */
export function useBottomClearance(): number {
  const isInsideTabs = useIsInsideTabs();
  const tabBarHeight = useTabBarHeight();
  const insets = useSafeAreaInsets();
  return isInsideTabs ? tabBarHeight + spacing.lg : Math.max(insets.bottom, spacing.md) + spacing.sm;
}
