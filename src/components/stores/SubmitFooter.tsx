import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FieldError } from '../ui';

/** The submit button of the enclosing FormProvider. It also reports errors of fields that are scrolled out of view. */
export function SubmitFooter({
  label,
  onSubmit,
  isWaiting = false,
}: {
  label: string;
  onSubmit: () => Promise<void>;
  isWaiting?: boolean;
}) {
  const { t } = useTranslation('stores');
  const { errors, isSubmitting } = useFormState();
  const hasErrors = Object.keys(errors).length > 0;
  return (
    <>
      <FieldError message={errors.root?.message ?? (hasErrors ? t('checkFields') : undefined)} />
      <Button
        label={label}
        icon="check-bold"
        isLoading={isSubmitting || isWaiting}
        onPress={() => void onSubmit()}
      />
    </>
  );
}
