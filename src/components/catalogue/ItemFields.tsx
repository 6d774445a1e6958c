import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFieldErrorMessage } from '../../services/api';
import type { Catalogue } from '../../services/catalogue';
import { ITEM_TEXT_LIMITS, suggestCategories, type ItemFormValues } from '../../utils/catalogueItem';
import { MediaField } from '../media/MediaField';
import { ChipGroup, FormTextField, Toggle } from '../ui';
import { BarcodeScanButton } from './BarcodeScanButton';
import { PriceField } from './PriceField';

interface ItemFieldsProps {
  form: UseFormReturn<ItemFormValues>;
  catalogue: Catalogue;
}

export function ItemFields({ form, catalogue }: ItemFieldsProps) {
  const { t } = useTranslation('catalogue');
  const { control } = form;
  const { exponent, store, categories } = catalogue;
  const categoryName = useWatch({ control, name: 'categoryName' });
  const suggestions = suggestCategories(categories, categoryName);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        maxLength={ITEM_TEXT_LIMITS.name}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('price')}
        rules={{ validate: (name) => name.trim() !== '' || getFieldErrorMessage('required') }}
      />
      <PriceField control={control} name="price" currency={store.currency} exponent={exponent} />
      <FormTextField
        control={control}
        name="categoryName"
        label={t('editor.category')}
        placeholder={t('editor.optional')}
        maxLength={ITEM_TEXT_LIMITS.categoryName}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label={t('editor.suggestions')}
          options={suggestions.map((name) => ({ value: name, label: name }))}
          value={categoryName}
          onChange={(name) => form.setValue('categoryName', name, { shouldDirty: true })}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.optional')}
        maxLength={ITEM_TEXT_LIMITS.description}
        multiline
      />
      <Controller
        control={control}
        name="imageUrl"
        render={({ field, fieldState }) => (
          <MediaField
            label={t('editor.photo')}
            isSquare
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="barcode"
        label={t('editor.barcode')}
        placeholder={t('editor.optional')}
        hint={t('editor.barcodeHint')}
        inputMode="numeric"
        trailing={
          <BarcodeScanButton
            onScan={(barcode) =>
              form.setValue('barcode', barcode, { shouldDirty: true, shouldValidate: true })
            }
          />
        }
      />
      <Controller
        control={control}
        name="isAvailable"
        render={({ field }) => (
          <Toggle
            label={t('item.available')}
            description={t('editor.availableHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
