import { useTranslation } from 'react-i18next';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import { FormTextField } from '../../ui';
import { FormatNote } from './FormatNote';

export function SocialEditor() {
  const { t } = useTranslation('builder');
  const { control } = useBuilderForm();
  return (
    <>
      <FormatNote format="social" />
      <FormTextField
        control={control}
        name="social.secretCode"
        label={t('social.secretCode')}
        hint={t('social.secretCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={40}
      />
      <FormTextField
        control={control}
        name="social.hint"
        label={t('social.hint')}
        placeholder={t('social.hintExample')}
        multiline
        maxLength={200}
      />
      <FormTextField
        control={control}
        name="social.linkUrl"
        label={t('social.link')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={300}
      />
    </>
  );
}
