import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** Returns a `refreshControl` that spins for the user's pull only, never for a background refetch. */
export function usePullToRefresh(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
