import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api, isApiError, type RequestBody } from './api';
import { refreshStores } from './stores';

export function useCreateBrand() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(body: RequestBody<'post', '/brands'>) {
      await api.post('/brands', { body }).catch((error: unknown) => {
        // An earlier attempt whose response was lost has created the brand.
        if (!isApiError(error, 'brand_exists')) throw error;
      });
    },
    onSuccess: () => refreshStores(queryClient),
  });
}

export function useUpdateBrand(brandId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: RequestBody<'put', '/brands/{brandId}'>) =>
      api.put('/brands/{brandId}', { path: { brandId }, body }),
    onSuccess: () => refreshStores(queryClient),
  });
}
