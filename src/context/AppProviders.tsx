import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import type { Device } from '../device/types';
import type { SessionStore } from '../services/sessionStore';
import { AppModeProvider, useAppMode } from './AppModeContext';
import { DeviceContext } from './DeviceContext';
import { SearchAreaProvider } from './SearchAreaContext';
import { SessionContext } from './SessionContext';
import { ThemeProvider } from './ThemeContext';

interface AppProvidersProps {
  device: Device;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  children: ReactNode;
}

function ModeThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeProvider mode={useAppMode().mode}>{children}</ThemeProvider>;
}

export function AppProviders({ device, queryClient, sessionStore, children }: AppProvidersProps) {
  const user = useSyncExternalStore(sessionStore.subscribeToUser, sessionStore.getUser);
  const session = useMemo(() => ({ ...sessionStore, user }), [sessionStore, user]);

  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        {/* The key remounts everything below, so that no state passes from one account to the next. */}
        <SessionContext key={user?.id} value={session}>
          <AppModeProvider>
            <SearchAreaProvider>
              <ModeThemeProvider>{children}</ModeThemeProvider>
            </SearchAreaProvider>
          </AppModeProvider>
        </SessionContext>
      </QueryClientProvider>
    </DeviceContext>
  );
}
