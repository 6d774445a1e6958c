import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText size={13} color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above any control, with its error or hint below. */
export function Field({ label, hint, error, style, children }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && (
        <AppText variant="label" size={14} color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText size={13} color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Returns the upright, underlined box that text inputs and selects share. */
export function useInputFrameStyle({ hasError = false, isFocused = false }): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.primary : colors.outline;
  return [
    styles.frame,
    { backgroundColor: colors.surfaceRaised, borderBottomColor: hasError ? colors.error : validColor },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderBottomWidth: 2,
  },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
