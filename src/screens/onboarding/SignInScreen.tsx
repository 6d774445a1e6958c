import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppleSignIn } from '../../components/onboarding/AppleSignIn';
import { StepIntro } from '../../components/onboarding/StepIntro';
import { AppText, Banner, Button, FormTextField, Screen, ScreenHeader } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import type { ScreenProps } from '../../navigation/types';
import { getFieldErrorMessage, setFormErrors } from '../../services/api';
import { useRequestEmailCode } from '../../services/auth';
import { spacing } from '../../themes';
import { isEmailAddress, normalizeInput } from '../../utils/text';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['onboarding', 'legal']);
  const { appleSignIn } = useDevice();
  const form = useForm({ defaultValues: { email: '' } });
  const requestCode = useRequestEmailCode();
  const formError = form.formState.errors.root?.message;

  const submitEmail = form.handleSubmit((values) => {
    const email = normalizeInput(values.email).toLowerCase();
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('EmailCode', { email }),
      onError: (error) => setFormErrors(form, error),
    });
  });

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <StepIntro icon="ticket-confirmation" title={t('signIn.title')} message={t('signIn.message')} />
      <FormTextField
        control={form.control}
        name="email"
        rules={{ validate: (email) => isEmailAddress(email) || getFieldErrorMessage('invalid_email') }}
        label={t('signIn.email')}
        placeholder="name@example.com"
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitEmail()}
      />
      {formError && <Banner color="error" icon="alert-circle" message={formError} />}
      <Button label={t('signIn.sendCode')} isLoading={requestCode.isPending} onPress={submitEmail} />
      {appleSignIn && <AppleSignIn adapter={appleSignIn} />}
      <View style={styles.legal}>
        <AppText size={13} color="textMuted" align="center">
          {t('signIn.consent')}
        </AppText>
        <View style={styles.links}>
          {(['rules', 'privacy'] as const).map((document) => (
            <Button
              key={document}
              variant="ghost"
              size="small"
              label={t(`legal:titles.${document}`)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legal: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
