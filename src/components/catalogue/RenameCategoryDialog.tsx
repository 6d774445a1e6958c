import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFieldErrorMessage, setFormErrors } from '../../services/api';
import { useRenameCategory } from '../../services/catalogue';
import { ITEM_TEXT_LIMITS } from '../../utils/catalogueItem';
import { ConfirmDialog, FormTextField } from '../ui';

interface RenameCategoryDialogProps {
  storeId: string;
  name: string;
  onRenamed: (newName: string) => void;
  onCancel: () => void;
}

export function RenameCategoryDialog({ storeId, name, onRenamed, onCancel }: RenameCategoryDialogProps) {
  const { t } = useTranslation(['catalogue', 'common']);
  const renameCategory = useRenameCategory(storeId);
  const form = useForm({ defaultValues: { newName: name } });
  const submitForm = form.handleSubmit(({ newName }) =>
    renameCategory.mutate(
      { name, newName },
      { onSuccess: (category) => onRenamed(category.name), onError: (error) => setFormErrors(form, error) },
    ),
  );

  return (
    <ConfirmDialog
      visible
      title={t('order.rename')}
      confirmLabel={t('common:save')}
      isLoading={renameCategory.isPending}
      error={form.formState.errors.root?.message}
      onConfirm={submitForm}
      onCancel={onCancel}
    >
      <FormTextField
        control={form.control}
        name="newName"
        label={t('editor.name')}
        maxLength={ITEM_TEXT_LIMITS.categoryName}
        rules={{ validate: (text) => text.trim() !== '' || getFieldErrorMessage('required') }}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </ConfirmDialog>
  );
}
