import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LIST_NAME_LENGTH, useListActions } from '../../services/list';
import { normalizeInput } from '../../utils/text';
import { FormTextField, IconButton } from '../ui';

export function AddEntryField() {
  const { t } = useTranslation('list');
  const { addItem } = useListActions();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { name: '' } });

  const submitEntry = handleSubmit(({ name }) => {
    if (addItem(name.trim())) reset();
  });

  return (
    <FormTextField
      control={control}
      name="name"
      rules={{ validate: (name) => normalizeInput(name) !== '' || t('add.required') }}
      label={t('add.label')}
      isLabelHidden
      placeholder={t('add.label')}
      maxLength={MAX_LIST_NAME_LENGTH}
      returnKeyType="done"
      // The keyboard stays open for the next entry.
      submitBehavior="submit"
      onSubmitEditing={() => void submitEntry()}
      trailing={
        <IconButton
          icon="plus"
          variant="ghost"
          color="primary"
          label={t('add.submit')}
          onPress={() => void submitEntry()}
        />
      }
    />
  );
}
