import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { ResendButton } from '../../components/onboarding/ResendButton';
import { StepIntro } from '../../components/onboarding/StepIntro';
import { AppText, Button, CodeInput, InfoLine, Screen, ScreenHeader } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/api';
import { useEmailCodeSignIn, useRequestEmailCode } from '../../services/auth';
import { isolateLeftToRight } from '../../utils/text';

export function EmailCodeScreen({ navigation, route }: ScreenProps<'EmailCode'>) {
  const { email } = route.params;
  const { t } = useTranslation(['onboarding', 'common']);
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const [sentAt, setSentAt] = useState(Date.now);
  const signIn = useEmailCodeSignIn();
  const requestCode = useRequestEmailCode();

  const showError = (error: Error) => form.setError('code', { message: getErrorMessage(error) });
  const submitCode = form.handleSubmit(({ code }) => signIn.mutate({ email, code }, { onError: showError }));

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        form.reset();
        setSentAt(Date.now());
        toast.success(t('code.resent'));
      },
      onError: showError,
    });
  }

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <StepIntro icon="email-fast" title={t('code.title')} message={t('code.message')}>
        <AppText variant="bodyBold" size={16}>
          {isolateLeftToRight(email)}
        </AppText>
      </StepIntro>
      <Controller
        control={form.control}
        name="code"
        rules={{ validate: (code) => code.length === 6 || t('code.incomplete') }}
        render={({ field, fieldState }) => (
          <CodeInput
            autoFocus
            label={t('code.label')}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={(code) => {
              form.clearErrors();
              field.onChange(code);
            }}
            onComplete={() => void submitCode()}
          />
        )}
      />
      <Button label={t('common:continue')} isLoading={signIn.isPending} onPress={submitCode} />
      <ResendButton sentAt={sentAt} isLoading={requestCode.isPending} onPress={resendCode} />
      <InfoLine icon="timer-sand" color="textMuted" text={t('code.hint')} />
    </Screen>
  );
}
