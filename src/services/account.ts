import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { api, type Schemas } from './api';
import { invalidateOffers } from './offers';

const accountKey = ['account'] as const;
const deletionPreviewKey = ['deletionPreview'] as const;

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

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  const { updateUser } = useSession();
  return useMutation({
    mutationFn: (changes: Schemas['ProfileChanges']) => api.patch('/me', { body: changes }),
    // A refresh that is in flight would bring back the old values.
    onMutate: () => queryClient.cancelQueries({ queryKey: accountKey }),
    onSuccess: async (user, changes) => {
      await updateUser(user);
      // Without a position, the feed depends on the country.
      if (changes.country !== undefined) invalidateOffers(queryClient);
    },
  });
}

export function useExportAccount() {
  const { documents } = useDevice();
  return useMutation({
    mutationFn: async () => {
      const accountData = await api.get('/me/export');
      await documents.shareTextFile({
        text: JSON.stringify(accountData, null, 2),
        fileName: `perkade-${accountData.profile.handle}.json`,
        mimeType: 'application/json',
      });
    },
  });
}

/** Never cached: the user confirms these figures. */
export function useDeletionPreview() {
  return useQuery({
    queryKey: deletionPreviewKey,
    queryFn: ({ signal }) => api.get('/me/deletion-preview', { signal }),
    gcTime: 0,
  });
}

/** `onDeleted` is a parameter because the calling screen has unmounted by then, which drops `mutate` callbacks. */
export function useDeleteAccount(onDeleted: () => void) {
  const queryClient = useQueryClient();
  const { clearSession } = useSession();
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: () => clearSession().then(onDeleted),
    onError: () => void queryClient.invalidateQueries({ queryKey: deletionPreviewKey }),
  });
}
