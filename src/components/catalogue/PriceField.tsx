import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatMoney, formatMoneyInput, getCurrencySymbol, parseMoneyInput } from '../../utils/money';
import { FormTextField } from '../ui';

const MAX_PRICE_MINOR = 1_000_000_000;

interface PriceFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  currency: string;
  exponent: number;
}

/** The price of an item as typed text, which `parseMoneyInput` accepts once the form is valid. */
export function PriceField<Values extends FieldValues>({
  control,
  name,
  currency,
  exponent,
}: PriceFieldProps<Values>) {
  const { t } = useTranslation('catalogue');

  function validatePrice(text: string) {
    const priceMinor = parseMoneyInput(text, exponent);
    if (priceMinor === null) {
      return t('editor.invalidPrice', {
        example: formatMoneyInput(Math.round(4.5 * 10 ** exponent), exponent),
      });
    }
    const maxPrice = { amountMinor: MAX_PRICE_MINOR, currency, exponent };
    return (
      priceMinor <= MAX_PRICE_MINOR ||
      t('editor.priceTooHigh', { price: formatMoney(maxPrice, { isCompact: true }) })
    );
  }

  return (
    <FormTextField
      control={control}
      name={name}
      label={t('editor.price')}
      inputMode="decimal"
      placeholder={formatMoneyInput(0, exponent)}
      suffix={getCurrencySymbol(currency)}
      rules={{ validate: validatePrice }}
    />
  );
}
