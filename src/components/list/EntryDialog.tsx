import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LIST_NAME_LENGTH, MAX_LIST_QUANTITY } from '../../services/list';
import type { ListEntry, ListItemChanges } from '../../utils/listEdits';
import { getStoreTitle } from '../../utils/listRows';
import { formatMoney } from '../../utils/money';
import { normalizeInput } from '../../utils/text';
import { Button, Dialog, Field, FormTextField, InfoLine, Stepper } from '../ui';

interface EntryDialogProps {
  entry: ListEntry;
  onChange: (changes: ListItemChanges) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Every way of closing saves, so typed text is never discarded. A cleared name keeps the previous one. */
export function EntryDialog({ entry, onChange, onRemove, onClose }: EntryDialogProps) {
  const { t } = useTranslation(['list', 'common']);
  const { control, getValues } = useForm({ defaultValues: { name: entry.name, quantity: entry.quantity } });
  const { product } = entry;

  function saveAndClose() {
    const { name, quantity } = getValues();
    if (name !== entry.name && normalizeInput(name) !== '') onChange({ name: name.trim() });
    if (quantity !== entry.quantity) onChange({ quantity });
    onClose();
  }

  return (
    <Dialog
      visible
      title={entry.name}
      onClose={saveAndClose}
      actions={
        <>
          <Button label={t('common:done')} onPress={saveAndClose} />
          <Button
            variant="secondary"
            icon="trash-can-outline"
            label={t('common:remove')}
            onPress={onRemove}
          />
        </>
      }
    >
      {product ? (
        <>
          <InfoLine icon="store" text={getStoreTitle(product)} />
          <InfoLine icon="tag" text={t('priceEach', { price: formatMoney(product.price) })} />
        </>
      ) : (
        <FormTextField
          control={control}
          name="name"
          label={t('name')}
          maxLength={MAX_LIST_NAME_LENGTH}
          returnKeyType="done"
          onSubmitEditing={saveAndClose}
        />
      )}
      <Controller
        control={control}
        name="quantity"
        render={({ field }) => (
          <Field label={t('quantity')}>
            <Stepper
              label={t('quantity')}
              value={field.value}
              onChange={field.onChange}
              min={1}
              max={MAX_LIST_QUANTITY}
            />
          </Field>
        )}
      />
    </Dialog>
  );
}
