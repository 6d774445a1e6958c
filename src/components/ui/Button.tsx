import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, type IconName, type ThemeColor } from '../../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useInactiveFill } from './PanelFillContext';
import { Shape } from './Shape';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ButtonColors {
  fill: ThemeColor;
  content: ThemeColor;
  shadow?: ThemeColor;
}

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'textOnAccent', shadow: 'secondary' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  danger: { fill: 'error', content: 'textOnAccent', shadow: 'surfaceRaised' },
  ghost: { fill: 'transparent', content: 'primary' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  ...touchableProps
}: ButtonProps) {
  const disabledColors = { fill: useInactiveFill(), content: 'textMuted' };
  const colors: ButtonColors = disabled ? disabledColors : VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      {...touchableProps}
    >
      <Shape
        fill={variant === 'ghost' ? 'transparent' : colors.fill}
        shadow={colors.shadow}
        edgeSize={isSmall ? 9 : 13}
        style={[styles.shape, isSmall && styles.smallShape]}
      >
        {isLoading && <Spinner color={colors.content} />}
        {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 21} color={colors.content} />}
        <AppText
          variant="heading"
          size={isSmall ? 19 : 23}
          color={colors.content}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Shape>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shape: {
    flexGrow: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  smallShape: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, gap: 6 },
  label: { flexShrink: 1 },
});
