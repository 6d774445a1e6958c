import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useSession } from '../context/SessionContext';
import type { AppleSignInAdapter } from '../device/types';
import { getLanguage } from '../i18n';
import { api } from './api';

/** The phone's region becomes a new account's country. Some regions are numeric ("419") and name no country. */
function getDeviceCountry(): string | undefined {
  return getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0];
}

export function useRequestEmailCode() {
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/email-codes', { body: { email, locale: getLanguage() } }),
  });
}

export function useEmailCodeSignIn() {
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (credentials: { email: string; code: string }) =>
      signIn(await api.post('/auth/sessions', { body: { ...credentials, country: getDeviceCountry() } })),
  });
}

/** Does nothing when the user cancels Apple's sheet. */
export function useAppleSignIn(adapter: AppleSignInAdapter) {
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async () => {
      const credential = await adapter.requestCredential();
      if (!credential) return;
      const body = { ...credential, locale: getLanguage(), country: getDeviceCountry() };
      await signIn(await api.post('/auth/apple-sessions', { body }));
    },
  });
}
