import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { api } from './api';

const accountKey = ['account'] as const;

/** Keeps the stored user current, so that an edit made on another device arrives here. */
export function useAccountRefresh(): void {
  const { updateUser } = useSession();
  const { data: user } = useQuery({
    queryKey: accountKey,
    queryFn: ({ signal }) => api.get('/me', { signal }),
  });
  useEffect(() => {
    if (user) void updateUser(user);
  }, [user, updateUser]);
}
