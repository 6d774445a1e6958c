import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { palettes, resolveColor, type Palette, type ThemeColor, type ThemeMode } from '../themes';

interface Theme {
  mode: ThemeMode;
  colors: Palette;
}

const ThemeContext = createContext<Theme>({ mode: 'buyer', colors: palettes.buyer });

export function ThemeProvider({ mode, children }: { mode: ThemeMode; children: ReactNode }) {
  const theme = useMemo(() => ({ mode, colors: palettes[mode] }), [mode]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useThemeColor(color: ThemeColor): string {
  return resolveColor(useTheme().colors, color);
}
