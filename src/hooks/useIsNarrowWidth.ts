import { useWindowDimensions } from 'react-native';

/** True on a narrow phone, where large type gives way to whole words. */
export function useIsNarrowWidth(): boolean {
  return useWindowDimensions().width < 360;
}
