import { useQuery } from '@tanstack/react-query';
import { useLanguage } from '../hooks/useLanguage';
import { api } from './api';

export function useLegalDocument(name: 'privacy' | 'rules') {
  const locale = useLanguage();
  return useQuery({
    queryKey: ['legal', name, locale],
    queryFn: ({ signal }) => api.get('/legal-documents', { query: { name, locale }, signal }),
    meta: { persist: true },
  });
}
