import type { SessionStore, User } from '../services/sessionStore';
import { createRequiredContext } from './createRequiredContext';

type SessionContextValue = Pick<
  SessionStore,
  'getUser' | 'subscribeToUser' | 'signIn' | 'signOut' | 'updateUser' | 'clearSession'
> & {
  user: User | null;
};

export const [SessionContext, useSession] = createRequiredContext<SessionContextValue>('SessionContext');

/** The signed-in user. Only for screens behind sign-in. */
export function useUser(): User {
  const { user } = useSession();
  if (!user) throw new Error('useUser() requires a session; call useSession() on signed-out screens.');
  return user;
}
