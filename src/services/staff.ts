import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { api, type Schemas } from './api';
import { ownedStoresKey } from './stores';

export type StaffMember = Schemas['StaffMember'];

const getStaffKey = (storeId: string) => ['staff', storeId];

function refreshStaff(queryClient: QueryClient, storeId: string): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: ownedStoresKey });
  return queryClient.invalidateQueries({ queryKey: getStaffKey(storeId) });
}

export function useStaff(storeId: string) {
  return useQuery({
    queryKey: getStaffKey(storeId),
    queryFn: async ({ signal }) =>
      (await api.get('/stores/{storeId}/staff', { path: { storeId }, signal })).items,
  });
}

export function useInviteStaff(storeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (email: string) =>
      api.post('/stores/{storeId}/staff', { path: { storeId }, body: { email } }),
    onSuccess: () => refreshStaff(queryClient, storeId),
  });
}

export function useRemoveStaff(storeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (staffId: string) =>
      api.delete('/stores/{storeId}/staff/{staffId}', { path: { storeId, staffId } }),
    onSuccess: () => void refreshStaff(queryClient, storeId),
  });
}
