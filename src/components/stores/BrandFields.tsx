import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MediaField } from '../media/MediaField';
import { FormTextField } from '../ui';
import { createRequiredTextRules } from './formRules';

/** The `name` field of the enclosing FormProvider. */
export function BrandNameField() {
  const { t } = useTranslation('stores');
  return (
    <FormTextField
      name="name"
      rules={createRequiredTextRules(60)}
      label={t('brand.name')}
      autoCapitalize="words"
      autoCorrect={false}
      textContentType="organizationName"
    />
  );
}

/** The `logoUrl` field of the enclosing FormProvider. */
export function LogoField() {
  const { t } = useTranslation('stores');
  const { field, fieldState } = useController<{ logoUrl: string | null }>({ name: 'logoUrl' });
  return (
    <MediaField
      isSquare
      label={t('brand.logo')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
