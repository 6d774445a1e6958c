import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFieldErrorMessage } from '../../services/api';
import type { ReviewRow, RowEdit } from '../../utils/menuReview';
import { formatMoneyInput, getCurrencySymbol, parseMoneyInput, type Money } from '../../utils/money';
import { Banner, Button, Dialog, FormTextField } from '../ui';

const MAX_PRICE_MINOR = 1_000_000_000;

interface RowEditorDialogProps {
  /** Undefined for a new row. */
  row: ReviewRow | undefined;
  currency: Omit<Money, 'amountMinor'>;
  onSave: (edit: RowEdit) => void;
  onClose: () => void;
}

export function RowEditorDialog({
  row,
  currency: { currency, exponent },
  onSave,
  onClose,
}: RowEditorDialogProps) {
  const { t } = useTranslation(['menuImport', 'common']);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: {
      name: row?.name ?? '',
      price: row ? formatMoneyInput(row.price.amountMinor, exponent) : '',
      categoryName: row?.categoryName ?? '',
      description: row?.description ?? '',
    },
  });
  const saveRow = handleSubmit(({ name, price, categoryName, description }) =>
    onSave({
      name: name.trim(),
      categoryName: categoryName.trim(),
      description: description.trim(),
      price: { amountMinor: parseMoneyInput(price, exponent) ?? 0, currency, exponent },
    }),
  );
  const validatePrice = (text: string) =>
    (parseMoneyInput(text, exponent) ?? Infinity) <= MAX_PRICE_MINOR || t('editor.invalidPrice');

  return (
    <Dialog
      visible
      title={t(row ? 'editor.title' : 'review.add')}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      actions={
        <>
          {isConfirmingDiscard && (
            <Banner
              color="warning"
              message={t('common:discard.title')}
              action={{ label: t('common:discard.confirm'), onPress: onClose }}
            />
          )}
          <Button icon="check" label={t('common:done')} onPress={saveRow} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: (name) => name.trim() !== '' || getFieldErrorMessage('required') }}
        label={t('editor.name')}
        maxLength={120}
      />
      <FormTextField
        control={control}
        name="price"
        rules={{ validate: validatePrice }}
        label={t('editor.price')}
        suffix={getCurrencySymbol(currency)}
        keyboardType="decimal-pad"
      />
      <FormTextField control={control} name="categoryName" label={t('editor.category')} maxLength={60} />
      <FormTextField
        control={control}
        name="description"
        label={t('editor.description')}
        maxLength={500}
        multiline
      />
    </Dialog>
  );
}
