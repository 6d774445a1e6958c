import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { normalizeDigits } from '../../utils/text';
import { AppText } from './AppText';
import { Field } from './Field';

const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  /** Receives at most six ASCII digits, whatever was typed or pasted. */
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
  /** Offers the code from a received message; turn it off for a code that is read from another phone. */
  isOneTimeCode?: boolean;
  editable?: boolean;
  ref?: Ref<TextInput>;
}

export function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  isOneTimeCode = true,
  ...inputProps
}: CodeInputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string) {
    const code = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete?.(code);
  }

  function getUnderlineColor(index: number) {
    if (error) return colors.error;
    return isFocused && index === Math.min(value.length, CODE_LENGTH - 1) ? colors.primary : colors.outline;
  }

  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden style={[styles.cells, { direction: 'ltr' }]}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: colors.surfaceRaised, borderBottomColor: getUnderlineColor(index) },
              ]}
            >
              <AppText variant="numeral" size={38}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          keyboardAppearance="dark"
          autoComplete={isOneTimeCode ? 'one-time-code' : 'off'}
          caretHidden
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1, height: 64, alignItems: 'center', justifyContent: 'center', borderBottomWidth: 3 },
  // One real input covers the cells, so paste and autofill work. iOS ignores touches below an opacity of 0.01.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
});
