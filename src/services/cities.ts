import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { Position } from '../device/types';
import { useLanguage } from '../hooks/useLanguage';
import { api, type Schemas } from './api';

export type City = Schemas['City'];

const COUNTRIES_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** The countries in which a store can be opened, named and sorted in the current language. */
export function useCountries() {
  const locale = useLanguage();
  return useQuery({
    queryKey: ['countries', locale],
    queryFn: async ({ signal }) => (await api.get('/countries', { query: { locale }, signal })).items,
    staleTime: COUNTRIES_STALE_TIME_MS,
    meta: { persist: true },
  });
}

export function useCitySearch(query: string) {
  const locale = useLanguage();
  return useQuery({
    queryKey: ['cities', locale, query],
    queryFn: async ({ signal }) => (await api.get('/cities', { query: { query, locale }, signal })).items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** The data is null when no city is within 50 km of `position`. */
export function useNearestCity(position: Position | null | undefined) {
  const locale = useLanguage();
  const query = position && { lat: position.lat, lng: position.lng, locale };
  return useQuery({
    queryKey: ['nearestCity', query],
    queryFn: query
      ? async ({ signal }) => (await api.get('/cities/nearest', { query, signal })).city
      : skipToken,
    staleTime: Infinity,
  });
}
