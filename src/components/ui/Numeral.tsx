import { Text } from 'react-native';
import { useThemeColor } from '../../context/ThemeContext';
import type { ThemeColor } from '../../themes';
import { AppText } from './AppText';

// Hexadecimal alpha that keeps the dimmed digits at 3:1, the contrast minimum for large text.
const DIMMED_ALPHA = '99';

interface NumeralProps {
  /** A count, or formatted text such as "0:38" or "4,820". */
  value: number | string;
  /** Pads a count with dimmed zeros to this many digits. */
  digitCount?: number;
  size?: number;
  color?: ThemeColor;
}

export function Numeral({ value, digitCount = 2, size, color = 'text' }: NumeralProps) {
  const resolvedColor = useThemeColor(color);
  const text = typeof value === 'number' ? String(value).padStart(digitCount, '0') : value;
  const leadingZeros = /^[0:]+(?=\d)/.exec(text)?.[0] ?? '';
  return (
    <AppText variant="numeral" size={size} color={color}>
      {leadingZeros !== '' && <Text style={{ color: resolvedColor + DIMMED_ALPHA }}>{leadingZeros}</Text>}
      {text.slice(leadingZeros.length)}
    </AppText>
  );
}
