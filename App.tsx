import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ui';
import { AppProviders } from './src/context/AppProviders';
import { SignInFooterContext } from './src/context/SignInFooterContext';
import type { Device } from './src/device/types';
import { useDirection } from './src/hooks/useDirection';
import { RootNavigator } from './src/navigation/RootNavigator';
import { getApiUrl } from './src/services/api';
import { createQueryClient, watchDeviceState } from './src/services/queryClient';
import { createSessionStore } from './src/services/sessionStore';
import { fontAssets } from './src/themes/fonts';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  device: Device;
  signInFooter?: ReactNode;
}

export function App({ device, signInFooter }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [sessionStore] = useState(() => createSessionStore(device.tokenStorage, queryClient));
  const [isSessionRestored, setSessionRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const direction = useDirection();
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => watchDeviceState(getApiUrl()), []);

  useEffect(() => {
    void sessionStore.restoreSession().finally(() => setSessionRestored(true));
  }, [sessionStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    // The `direction` style mirrors the layout at once, where I18nManager.forceRTL needs a reload.
    <GestureHandlerRootView style={{ flex: 1, direction }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <AppProviders device={device} queryClient={queryClient} sessionStore={sessionStore}>
          <ErrorBoundary>
            <SignInFooterContext value={signInFooter}>
              <BottomSheetModalProvider>
                <RootNavigator />
              </BottomSheetModalProvider>
            </SignInFooterContext>
          </ErrorBoundary>
          <ToastHost />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
