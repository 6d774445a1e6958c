import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORY_NAMES, categoryStyles, type CategoryName } from '../../themes';
import { ChipGroup, Field } from '../ui';

/** The `category` field of the enclosing FormProvider. */
export function CategoryField() {
  const { t } = useTranslation(['stores', 'common']);
  const { field, fieldState } = useController<{ category: CategoryName | null }>({
    name: 'category',
    rules: { required: t('category.required') },
  });
  const options = CATEGORY_NAMES.map((value) => ({
    value,
    label: t(`common:categories.${value}`),
    icon: categoryStyles[value].icon,
  }));
  return (
    <Field label={t('category.label')} error={fieldState.error?.message}>
      <ChipGroup
        wraps
        label={t('category.label')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
