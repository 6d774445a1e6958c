import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFieldErrorMessage } from '../../services/api';
import { ITEM_TEXT_LIMITS } from '../../utils/catalogueItem';
import type { ReviewRow, RowEdit } from '../../utils/menuReview';
import { formatMoneyInput, parseMoneyInput, type Money } from '../../utils/money';
import { PriceField } from '../catalogue/PriceField';
import { Banner, Button, Dialog, FormTextField } from '../ui';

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
  const { t } = useTranslation(['menuImport', 'catalogue', 'common']);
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

  return (
    <Dialog
      visible
      title={t(row ? 'catalogue:editor.editTitle' : 'review.add')}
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
        label={t('catalogue:editor.name')}
        maxLength={ITEM_TEXT_LIMITS.name}
      />
      <PriceField control={control} name="price" currency={currency} exponent={exponent} />
      <FormTextField
        control={control}
        name="categoryName"
        label={t('catalogue:editor.category')}
        maxLength={ITEM_TEXT_LIMITS.categoryName}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('catalogue:editor.description')}
        maxLength={ITEM_TEXT_LIMITS.description}
        multiline
      />
    </Dialog>
  );
}
