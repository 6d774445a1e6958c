import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useUser } from '../../context/SessionContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getFieldErrorMessage, setFormErrors } from '../../services/api';
import { useInviteStaff } from '../../services/staff';
import { isEmailAddress, isolateLeftToRight, normalizeInput } from '../../utils/text';
import { Banner, Button, FieldError, FormTextField } from '../ui';

export function StaffInvitationForm({ storeId }: { storeId: string }) {
  const { t } = useTranslation('staff');
  const user = useUser();
  const form = useForm({ defaultValues: { email: '' } });
  const invitation = useInviteStaff(storeId);
  const { discardDialog } = useDiscardGuard(form.formState.isDirty);

  function validateEmail(email: string) {
    if (!isEmailAddress(email)) return getFieldErrorMessage('invalid_email');
    return normalizeInput(email).toLowerCase() !== user.email || t('ownAddress');
  }

  const inviteStaff = form.handleSubmit(async ({ email }) => {
    try {
      const { isMailSent } = await invitation.mutateAsync(email);
      form.reset();
      if (isMailSent) toast.success(t('invited'));
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        rules={{ validate: validateEmail }}
        label={t('email')}
        hint={t('emailHint')}
        icon="email-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void inviteStaff()}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Button
        icon="send"
        label={t('invite')}
        isLoading={form.formState.isSubmitting}
        onPress={() => void inviteStaff()}
      />
      {invitation.data?.isMailSent === false && (
        <Banner message={t('mailFailed', { email: isolateLeftToRight(invitation.data.email) })} />
      )}
      {discardDialog}
    </>
  );
}
