import { useScrollToTop } from '@react-navigation/native';
import { useIsInsideTabs } from './useBottomClearance';

interface ScrollToTopProps {
  scrollRef: Parameters<typeof useScrollToTop>[0];
}

function TabPressListener({ scrollRef }: ScrollToTopProps) {
  useScrollToTop(scrollRef);
  return null;
}

/** Pressing the active tab scrolls to the top. A component, because `useScrollToTop` throws outside a navigator. */
export function ScrollToTopOnTabPress(props: ScrollToTopProps) {
  return useIsInsideTabs() ? <TabPressListener {...props} /> : null;
}
