import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../services/api';
import { Banner } from './Banner';

interface SectionBoundaryProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** For a secondary query inside a QueryBoundary, which already reports stale data: a failure takes one line. */
export function SectionBoundary<Data>({ query, skeleton, children }: SectionBoundaryProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  const action = { label: t('retry'), onPress: () => void query.refetch() };
  return <Banner message={getErrorMessage(query.error)} action={action} />;
}
