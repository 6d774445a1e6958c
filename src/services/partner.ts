import { useQuery } from '@tanstack/react-query';
import { api, type ResponseBody } from './api';

export type Partner = ResponseBody<'get', '/me/partner'>;
export type Brand = NonNullable<Partner['brand']>;
export type PartnerStore = Partner['stores'][number];

/** Invalidate after a change to the brand, its stores or the user's staff roles. */
export const partnerKey = ['partner'] as const;

/** The brand that the user owns and the stores where the user is owner or staff. */
export function usePartner() {
  return useQuery({
    queryKey: partnerKey,
    queryFn: ({ signal }) => api.get('/me/partner', { signal }),
    meta: { persist: true },
  });
}

/** The user's brand. Only for owner screens, which navigation mounts after the brand has loaded. */
export function useBrand(): Brand {
  const brand = usePartner().data?.brand;
  if (!brand) throw new Error('useBrand() requires a loaded brand; call usePartner() outside owner screens.');
  return brand;
}

/** The open stores of the user's brand, without those where the user is only staff. */
export function useOwnedStores(): PartnerStore[] {
  return usePartner().data?.stores.filter(({ role }) => role === 'owner') ?? [];
}
