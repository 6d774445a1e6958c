import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type IconName, type ThemeColor } from '../../themes';
import { Icon } from './Icon';
import { Shape } from './Shape';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'textOnAccent' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  ghost: { fill: 'transparent', content: 'textMuted' },
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ThemeColor;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  color,
  disabled,
  testID,
}: IconButtonProps) {
  const colors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      pressedScale={0.9}
      testID={testID}
    >
      <Shape fill={colors.fill} edgeSize={7} style={[styles.shape, disabled && styles.disabled]}>
        <Icon name={icon} color={disabled ? 'outline' : (color ?? colors.content)} />
      </Shape>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shape: {
    width: MIN_TOUCH_SIZE + 4,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
});
