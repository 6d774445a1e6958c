import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import {
  formatCardExpiryInput,
  formatCardNumberInput,
  isCardExpired,
  parseCardExpiry,
  parseCardNumber,
  parseSecurityCode,
  type CardFormValues,
} from '../../utils/cards';
import { FormTextField } from '../ui';

export function CardFields({ form }: { form: UseFormReturn<CardFormValues> }) {
  const { t } = useTranslation('billing');
  const inputProps = { control: form.control, keyboardType: 'number-pad', autoCorrect: false } as const;

  function validateExpiry(text: string) {
    const expiry = parseCardExpiry(text);
    if (!expiry) return t('card.invalidExpiry');
    return !isCardExpired(expiry) || t('card.expired');
  }

  return (
    <View style={styles.fields}>
      <FormTextField
        {...inputProps}
        name="number"
        label={t('card.number')}
        icon="credit-card"
        autoComplete="cc-number"
        autoFocus
        rules={{ validate: (text) => parseCardNumber(text) !== null || t('card.invalidNumber') }}
        onChangeText={(text) => form.setValue('number', formatCardNumberInput(text))}
      />
      <View style={styles.row}>
        <FormTextField
          {...inputProps}
          name="expiry"
          label={t('card.expiry')}
          placeholder={t('card.expiryPlaceholder')}
          autoComplete="cc-exp"
          rules={{ validate: validateExpiry }}
          onChangeText={(text) => form.setValue('expiry', formatCardExpiryInput(text))}
          style={styles.column}
        />
        <FormTextField
          {...inputProps}
          name="securityCode"
          label={t('card.securityCode')}
          placeholder="CVC"
          autoComplete="cc-csc"
          secureTextEntry
          rules={{ validate: (text) => parseSecurityCode(text) !== null || t('card.invalidSecurityCode') }}
          style={styles.column}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, marginBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
