import { useMutation, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, FieldError } from '../src/components/ui';
import { useSession } from '../src/context/SessionContext';
import { getLanguage } from '../src/i18n';
import { getErrorMessage } from '../src/services/api';
import { sendRequest } from '../src/services/api/http';
import type { Session, User } from '../src/services/sessionStore';
import { spacing } from '../src/themes';

interface DemoAccount {
  role: 'buyer' | 'owner' | 'staff';
  email: string;
}

async function createDemoSession(email: string): Promise<Session> {
  const { token } = await sendRequest<Session>({ method: 'post', url: '/dev/sessions', data: { email } });
  // The interface follows the account's language, so the demo account takes the one that was just picked.
  const headers = { Authorization: `Bearer ${token}` };
  const user = await sendRequest<User>({
    method: 'patch',
    url: '/me',
    headers,
    data: { locale: getLanguage() },
  });
  return { token, user };
}

export function DemoLogins() {
  const { signIn } = useSession();
  const { data: accounts } = useQuery({
    queryKey: ['demoAccounts'],
    queryFn: () => sendRequest<DemoAccount[]>({ url: '/dev/demo-accounts' }),
  });
  const login = useMutation({
    mutationFn: async ({ email, role }: DemoAccount) =>
      signIn(await createDemoSession(email), role === 'buyer' ? 'buyer' : 'partner'),
  });
  if (!accounts?.length) return null;

  return (
    <View style={styles.panel}>
      <AppText variant="label" color="textMuted" align="center">
        Demo logins (development only)
      </AppText>
      <View style={styles.row}>
        {accounts.map((account) => (
          <Button
            key={account.role}
            variant="secondary"
            size="small"
            label={account.role}
            onPress={() => login.mutate(account)}
            style={styles.button}
          />
        ))}
      </View>
      <FieldError message={login.error ? getErrorMessage(login.error) : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, marginTop: spacing.sm },
  row: { flexDirection: 'row' },
  button: { flex: 1 },
});
