import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useThemeColor } from '../../context/ThemeContext';
import type { IconName, ThemeColor } from '../../themes';
import { useMirrorStyle } from './useMirrorStyle';

const DIRECTIONAL_ICON_PATTERN =
  /-(left|right)\b|^(send|logout|login|undo|redo|backspace|format-list-(bulleted|text)|playlist-|calendar-(start|end)|open-in-new|bullhorn)/;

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
