import type { QueryClient } from '@tanstack/react-query';
import type { TokenStorage } from '../device/types';
import { i18n } from '../i18n';
import { isLanguage, type Language } from '../i18n/languages';
import type { ThemeMode } from '../themes';
import { api, type Schemas } from './api';
import { setCredentials } from './api/http';
import { clearPersistedQueries, restorePersistedQueries, startPersistingQueries } from './queryPersistence';
import { clearAccountValues, getStoredValue, loadStoredValues, setStoredValue } from './storage';

export type User = Schemas['User'];

export interface Session {
  token: string;
  user: User;
  isNewUser?: boolean;
}

/** Stored from sign-in until the welcome step has been shown. */
export type SignInKind = 'signUp' | 'signIn';

export type SessionStore = ReturnType<typeof createSessionStore>;

/** Switches the interface to `language` and remembers it for the next start. */
export async function applyLanguage(language: Language): Promise<void> {
  if (i18n.language !== language) await i18n.changeLanguage(language);
  await setStoredValue('device:language', language);
}

/** Owns the signed-in user and everything that the device holds for that user. */
export function createSessionStore(tokenStorage: TokenStorage, queryClient: QueryClient) {
  const listeners = new Set<() => void>();
  let currentUser: User | null = null;
  let stopPersistingQueries: (() => void) | undefined;

  function publishUser(user: User | null): void {
    currentUser = user;
    listeners.forEach((listener) => listener());
  }

  function activateSession({ token, user }: Session): void {
    setCredentials({ token, onUnauthorized: () => void clearSession() });
    stopPersistingQueries = startPersistingQueries(queryClient, user.id);
    publishUser(user);
  }

  /** Reads only the device, so a cold start without a connection stays signed in. */
  async function restoreSession(): Promise<void> {
    const [token] = await Promise.all([tokenStorage.getToken(), loadStoredValues()]);
    const language = getStoredValue('device:language');
    if (isLanguage(language)) await i18n.changeLanguage(language);

    // The iOS keychain survives an uninstall, so a token without a stored user belongs to an earlier install.
    const user = getStoredValue<User>('account:user');
    if (!token || !user) return;
    await restorePersistedQueries(queryClient, user.id);
    activateSession({ token, user });
  }

  async function signIn(session: Session, mode: ThemeMode = 'buyer'): Promise<void> {
    await clearSession();
    await Promise.all([
      tokenStorage.setToken(session.token),
      setStoredValue('account:user', session.user),
      setStoredValue('account:mode', mode),
      setStoredValue('account:signInKind', (session.isNewUser ? 'signUp' : 'signIn') satisfies SignInKind),
      applyLanguage(session.user.locale),
    ]);
    activateSession(session);
  }

  /** Stores a newer copy of the signed-in user. The interface language follows the account. */
  async function updateUser(user: User): Promise<void> {
    if (user.id !== currentUser?.id) return;
    publishUser(user);
    await Promise.all([setStoredValue('account:user', user), applyLanguage(user.locale)]);
  }

  /** Removes the token, the cached queries and the account's stored values from the device. */
  async function clearSession(): Promise<void> {
    setCredentials(null);
    stopPersistingQueries?.();
    publishUser(null);
    queryClient.clear();
    await Promise.all([tokenStorage.removeToken(), clearAccountValues(), clearPersistedQueries()]);
  }

  /** Does not wait for the server: signing out must work offline. */
  function signOut(): Promise<void> {
    api
      .delete('/auth/sessions/current')
      .catch((error: unknown) => console.warn('Revoking the session failed.', error));
    return clearSession();
  }

  function subscribeToUser(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getUser: () => currentUser,
    subscribeToUser,
    restoreSession,
    signIn,
    updateUser,
    signOut,
    clearSession,
  };
}
