import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useThemeColor } from '../../context/ThemeContext';
import type { IconName, ThemeColor } from '../../themes';
import { useMirrorStyle } from './useMirrorStyle';

/** Icons whose name has no "left" or "right", and that still point along the reading direction. */
const DIRECTIONAL_ICON_PREFIXES = [
  'backspace',
  'bullhorn',
  'calendar-end',
  'calendar-start',
  'database-export',
  'email-fast',
  'format-list-bulleted',
  'format-list-text',
  'login',
  'logout',
  'open-in-new',
  'playlist-',
  'redo',
  'send',
  'undo',
];
const DIRECTIONAL_ICON_PATTERN = new RegExp(`-(left|right)\\b|^(${DIRECTIONAL_ICON_PREFIXES.join('|')})`);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ThemeColor;
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const mirrorStyle = useMirrorStyle();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={useThemeColor(color)}
      style={DIRECTIONAL_ICON_PATTERN.test(name) && mirrorStyle}
    />
  );
}
