import { useTranslation } from 'react-i18next';
import type { AppleSignInAdapter } from '../../device/types';
import { getErrorMessage } from '../../services/api';
import { useAppleSignIn } from '../../services/auth';
import { AppText, Banner, Button } from '../ui';

export function AppleSignIn({ adapter }: { adapter: AppleSignInAdapter }) {
  const { t } = useTranslation('onboarding');
  const signIn = useAppleSignIn(adapter);
  return (
    <>
      <AppText variant="label" color="textMuted" align="center">
        {t('signIn.or')}
      </AppText>
      {signIn.isPending ? (
        <Button isLoading variant="secondary" label="Apple" onPress={signIn.mutate} />
      ) : (
        <adapter.Button onPress={() => signIn.mutate()} />
      )}
      {signIn.error && <Banner color="error" icon="alert-circle" message={getErrorMessage(signIn.error)} />}
    </>
  );
}
