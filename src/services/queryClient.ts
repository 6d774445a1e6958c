import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isApiError } from './api';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps the query's data on the device, for offline use and for the next cold start. */
    queryMeta: { persist?: boolean };
  }
}

/** One retry covers a dropped connection or a restarting server. A refusal or a 15 s timeout is shown at once. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < 1 && isApiError(error) && (error.code === 'unreachable' || error.status >= 500);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses offline requests, which would leave a skeleton on screen indefinitely.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: 15_000,
        // Collected data could not be fetched again offline.
        gcTime: Infinity,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reports connectivity and foreground changes to react-query. Returns the function that stops reporting. */
export function watchDeviceState(apiUrl: string): () => void {
  // NetInfo's default probe is a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  const unsubscribeNetInfo = NetInfo.addEventListener((state) =>
    onlineManager.setOnline(state.isConnected !== false && state.isInternetReachable !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
