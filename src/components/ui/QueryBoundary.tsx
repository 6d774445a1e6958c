import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/api';
import { spacing } from '../../themes';
import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';

/** The part of a `useQuery` or `useInfiniteQuery` result that decides which state is shown. */
interface BoundaryQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

interface QueryBoundaryProps<Data> {
  query: BoundaryQuery<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the skeleton, the error state, the offline state, or the data, under a banner when it is stale. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  const { t } = useTranslation('ui');
  const isOffline = !useIsOnline();
  const hasFailed = isOffline || query.error !== null;
  const retryQuery = () => void query.refetch();

  if (query.data !== undefined) {
    return (
      <>
        {hasFailed && (
          <OfflineBanner isOffline={isOffline} updatedAt={query.dataUpdatedAt} onRetry={retryQuery} />
        )}
        {children(query.data)}
      </>
    );
  }
  if (hasFailed)
    return (
      <ErrorState
        message={isOffline ? undefined : getErrorMessage(query.error)}
        isOffline={isOffline}
        isRetrying={query.isFetching}
        onRetry={retryQuery}
      />
    );
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
