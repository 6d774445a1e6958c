import { createContext, useContext } from 'react';
import type { ThemeColor } from '../../themes';

/** The fill of the nearest Panel. */
export const PanelFillContext = createContext<ThemeColor>('background');

/** Returns the fill of an unselected or disabled control, which must differ from the fill behind it. */
export function useInactiveFill(): ThemeColor {
  return useContext(PanelFillContext) === 'surface' ? 'surfaceRaised' : 'surface';
}
