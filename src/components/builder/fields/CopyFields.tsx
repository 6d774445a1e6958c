import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH, type CopyValues } from '../../../utils/campaigns/formValues';
import { isolateDirection } from '../../../utils/text';
import { MediaField } from '../../media/MediaField';
import { FormTextField } from '../../ui';

export function PictureField({ hint, isSquare }: { hint?: string; isSquare?: boolean }) {
  const { t } = useTranslation('builder');
  const { field, fieldState } = useController<CopyValues, 'mediaUrl'>({ name: 'mediaUrl' });
  return (
    <MediaField
      label={t('copy.picture')}
      hint={hint}
      isSquare={isSquare}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface CopyFieldsProps {
  /** Used when the title is left empty. */
  defaultTitle?: string;
  hasPictureField?: boolean;
}

/** Title, description, picture and permit number, for the builder and for a published campaign. */
export function CopyFields({ defaultTitle, hasPictureField = true }: CopyFieldsProps) {
  const { t } = useTranslation('builder');
  const { control } = useFormContext<CopyValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('copy.title')}
        placeholder={defaultTitle && isolateDirection(defaultTitle)}
        hint={defaultTitle && t('copy.titleHint')}
        multiline
        submitBehavior="blurAndSubmit"
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormTextField control={control} name="body" label={t('copy.body')} multiline maxLength={500} />
      {hasPictureField && <PictureField />}
      <FormTextField
        control={control}
        name="permitNumber"
        label={t('copy.permitNumber')}
        hint={t('copy.permitHint')}
        autoCorrect={false}
        maxLength={60}
      />
    </>
  );
}
