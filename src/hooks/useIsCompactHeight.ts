import { useWindowDimensions } from 'react-native';

/** True on a short phone, where decoration gives way to the controls. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < 700;
}
