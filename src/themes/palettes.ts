const sharedColors = {
  text: '#FFFFFF',
  textOnAccent: '#04101F',
  success: '#4DF59B',
  warning: '#FFC83D',
  error: '#FF6B7A',
  info: '#7FB4FF',
  /** Background and foreground of anything that a scanner reads. */
  paper: '#FFFFFF',
  ink: '#000000',
  scrim: '#02060ED9',
};

const buyerPalette = {
  ...sharedColors,
  background: '#081426',
  surface: '#12243F',
  surfaceRaised: '#1B3457',
  primary: '#1FD8FF',
  /** For shadows and fills only: its contrast is too low for text. */
  secondary: '#0B6FD6',
  textMuted: '#A3B4CF',
  /** Borders of inputs and inactive bars; 3:1 against `surface`. */
  outline: '#6F86AB',
};

export type Palette = typeof buyerPalette;
export type ColorToken = keyof Palette;
export type ThemeMode = 'buyer' | 'partner';

export const palettes: Record<ThemeMode, Palette> = {
  buyer: buyerPalette,
  partner: {
    ...sharedColors,
    background: '#14132A',
    surface: '#232243',
    surfaceRaised: '#312F5A',
    primary: '#FFD426',
    secondary: '#7A5CFF',
    textMuted: '#B4B3D1',
    outline: '#8583B0',
  },
};

/** A palette token, or a hexadecimal colour taken from the theme (a format's colour, for example). */
export type ThemeColor = ColorToken | (string & {});

function isColorToken(palette: Palette, color: string): color is ColorToken {
  return color in palette;
}

export function resolveColor(palette: Palette, color: ThemeColor): string {
  return isColorToken(palette, color) ? palette[color] : color;
}
