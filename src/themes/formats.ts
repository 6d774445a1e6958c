import type { IconName } from './icons';

interface FormatStyle {
  color: string;
  /** The darker tone behind the white icon of drawn artwork. */
  shade: string;
  icon: IconName;
}

export const formatStyles = {
  fortune: { color: '#FFC83D', shade: '#B4540F', icon: 'ship-wheel' },
  reveal: { color: '#C79BFF', shade: '#5A2DB0', icon: 'creation' },
  tap: { color: '#FF7A9C', shade: '#A81E4D', icon: 'gesture-tap' },
  watch: { color: '#FF9455', shade: '#A63A12', icon: 'play-circle' },
  quiz: { color: '#4DF59B', shade: '#0E7550', icon: 'help-rhombus' },
  survey: { color: '#7FB4FF', shade: '#1E4FB0', icon: 'poll' },
  social: { color: '#FF8AE6', shade: '#93208A', icon: 'key-variant' },
  market: { color: '#BDF24A', shade: '#47730F', icon: 'shopping' },
  puzzle: { color: '#45E6D2', shade: '#0B6E78', icon: 'puzzle' },
} as const satisfies Record<string, FormatStyle>;

export type FormatName = keyof typeof formatStyles;
