import { useThemeColor } from '../../../context/ThemeContext';
import { useDirection } from '../../../hooks/useDirection';
import type { ThemeColor } from '../../../themes';

/** Returns the `boxShadow` that gives a plain or round view the same offset shadow as a Shape. */
export function useHardShadow(color: ThemeColor): string {
  const offsetX = useDirection() === 'rtl' ? -6 : 6;
  return `${offsetX}px 6px 0 ${useThemeColor(color)}`;
}
