import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { getErrorMessage, getFieldErrorMessage } from '../../services/api';
import { useSetStockTotal, type Campaign } from '../../services/campaigns';
import { formatNumber, parseIntegerInput } from '../../utils/numbers';
import { ConfirmDialog, FormTextField } from '../ui';

const MAX_STOCK_TOTAL = 100_000;

export function AddStockDialog({ campaign, onClose }: { campaign: Campaign; onClose: () => void }) {
  const { t } = useTranslation('campaigns');
  const mutation = useSetStockTotal(campaign.id);
  const { control, handleSubmit } = useForm({ defaultValues: { addedCount: '25' } });
  // A retry after a lost response must send the same total, even if the campaign has been refetched since.
  const [initialTotal] = useState(campaign.stockTotal ?? 0);

  function validateCount(text: string): string | true {
    const count = parseIntegerInput(text);
    if (!count) return getFieldErrorMessage('too_small', 1);
    const limit = MAX_STOCK_TOTAL - initialTotal;
    return count <= limit || getFieldErrorMessage('too_large', limit);
  }

  const submitForm = handleSubmit(({ addedCount }) =>
    mutation.mutate(initialTotal + (parseIntegerInput(addedCount) ?? 0), {
      onSuccess: () => {
        toast.success(t('stock.added'));
        onClose();
      },
    }),
  );

  return (
    <ConfirmDialog
      visible
      title={t('actions.addStock')}
      confirmLabel={t('stock.confirm')}
      isLoading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="addedCount"
        rules={{ validate: validateCount }}
        label={t('stock.label')}
        hint={t('stock.left', { stockLeft: formatNumber(campaign.stockLeft ?? 0) })}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </ConfirmDialog>
  );
}
