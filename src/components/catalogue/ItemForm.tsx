import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { isApiError, setFormErrors } from '../../services/api';
import { useSaveItem, type Catalogue, type CatalogueItem } from '../../services/catalogue';
import { useIsUploadingMedia } from '../../services/media';
import { createItemFormValues, createItemRequest } from '../../utils/catalogueItem';
import { Banner, Button, Screen, ScreenHeader } from '../ui';
import { ItemFields } from './ItemFields';
import { RemoveItemButton } from './RemoveItemButton';

interface ItemFormProps {
  title: string;
  catalogue: Catalogue;
  item: CatalogueItem | null;
}

/** Server field errors whose general wording would not tell the partner what to change. */
const SPECIFIC_ERRORS = [
  { field: 'barcode', code: 'invalid', key: 'editor.invalidBarcode' },
  { field: 'name', code: 'duplicate', key: 'editor.duplicateName' },
] as const;

export function ItemForm({ title, catalogue, item }: ItemFormProps) {
  const { t } = useTranslation(['catalogue', 'common']);
  const navigation = useNavigation();
  const saveItem = useSaveItem(catalogue.store.id, item?.id);
  const form = useForm({ defaultValues: createItemFormValues(item) });
  const { errors, isDirty, isSubmitting } = form.formState;
  const isUploading = useIsUploadingMedia();
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty || isUploading);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  function prepareNextItem() {
    form.reset(
      { ...createItemFormValues(null), categoryName: form.getValues('categoryName') },
      { keepFieldsRef: true },
    );
    form.setFocus('name');
  }

  function showErrors(error: unknown) {
    setFormErrors(form, error, { priceMinor: 'price' });
    const problems = isApiError(error) ? (error.problem.errors ?? []) : [];
    for (const { field, code, key } of SPECIFIC_ERRORS) {
      if (problems.some((problem) => problem.field === field && problem.code === code)) {
        form.setError(field, { message: t(key) }, { shouldFocus: true });
      }
    }
  }

  function submitItem(onSaved: () => void) {
    Keyboard.dismiss();
    return form.handleSubmit((values) =>
      saveItem.mutateAsync(createItemRequest(values, catalogue.exponent)).then(({ name }) => {
        toast.success(t('editor.saved', { name }));
        onSaved();
      }, showErrors),
    )();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} onClose={navigation.goBack} />}
      footer={
        <>
          {errors.root?.message && <Banner message={errors.root.message} />}
          <Button
            icon="check"
            label={t('common:save')}
            isLoading={isSubmitting}
            disabled={isUploading}
            onPress={() => void submitItem(closeEditor)}
          />
        </>
      }
    >
      <ItemFields form={form} catalogue={catalogue} />
      {item ? (
        <RemoveItemButton item={item} onRemoved={closeEditor} />
      ) : (
        <Button
          variant="secondary"
          label={t('editor.saveAndAdd')}
          disabled={isUploading || isSubmitting}
          onPress={() => void submitItem(prepareNextItem)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
