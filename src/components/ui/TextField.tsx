import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useDirection } from '../../hooks/useDirection';
import { getFontStyle, spacing, type IconName } from '../../themes';
import { AppText } from './AppText';
import { Field, useInputFrameStyle } from './Field';
import { Icon } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** A unit such as "%" or "DT". */
  suffix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  suffix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ hasError: Boolean(error), isFocused });
  const { fontFamily, fontSize } = getFontStyle(
    'body',
    inputProps.value || (inputProps.placeholder ?? ''),
    16,
  );
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} style={style}>
      <View style={frameStyle}>
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          // iOS scrolls a multiline input above the keyboard only if the input does not scroll itself; it grows instead.
          scrollEnabled={false}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, textAlign, color: colors.text },
            // In a right-to-left input, the groups of a card number would appear in reverse order.
            inputProps.keyboardType === 'number-pad' && { direction: 'ltr', writingDirection: 'ltr' },
          ]}
        />
        {suffix !== undefined && (
          <AppText variant="heading" size={19} color="textMuted">
            {suffix}
          </AppText>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
