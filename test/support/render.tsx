import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../../src/components/ui';
import type { AppMode } from '../../src/context/AppModeContext';
import { AppProviders } from '../../src/context/AppProviders';
import type { Device } from '../../src/device/types';
import { i18n } from '../../src/i18n';
import type { Language } from '../../src/i18n/languages';
import { partnerKey } from '../../src/services/partner';
import { createQueryClient } from '../../src/services/queryClient';
import { createSessionStore, type User } from '../../src/services/sessionStore';
import { installFakeApi, type FakeRoutes } from './fakeApi';
import { createFakeDevice } from './fakeDevice';

export const TEST_USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'amira@example.com',
  displayName: 'Amira',
  handle: 'amira',
  locale: 'en',
  country: 'TN',
  homeArea: null,
  ageBand: null,
  partnerEnabled: false,
  createdAt: '2027-01-01T09:00:00.000Z',
};

interface RenderOptions {
  routes?: FakeRoutes;
  device?: Partial<Device>;
  language?: Language;
  /** Null renders signed out. */
  user?: Partial<User> | null;
  mode?: AppMode;
  /** The response of GET /me/partner, loaded before the first render as navigation does for owner screens. */
  partner?: object;
  isOnline?: boolean;
  params?: object;
}

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => onlineManager.setOnline(isOnline));
}

/** Renders `element` inside the app's providers, without a navigator. */
export async function renderInProviders(element: ReactElement, options: RenderOptions = {}) {
  const { language = 'en', user = {}, mode = options.partner ? 'partner' : 'buyer', partner } = options;
  const api = installFakeApi({ ...(partner && { 'GET /me/partner': partner }), ...options.routes });
  const device = createFakeDevice(options.device);
  const queryClient = createQueryClient();
  queryClient.setDefaultOptions({
    queries: { ...queryClient.getDefaultOptions().queries, retry: false },
    // A finite gcTime leaves a timer that keeps Jest from exiting.
    mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
  });
  const sessionStore = createSessionStore(device.tokenStorage, queryClient);

  await i18n.changeLanguage(language);
  if (user)
    await sessionStore.signIn(
      { token: 'test-token', user: { ...TEST_USER, locale: language, ...user } },
      mode,
    );
  if (partner) queryClient.setQueryData(partnerKey, partner);
  onlineManager.setOnline(options.isOnline ?? true);

  render(
    <GestureHandlerRootView>
      <AppProviders device={device} queryClient={queryClient} sessionStore={sessionStore}>
        <BottomSheetModalProvider>{element}</BottomSheetModalProvider>
        <ToastHost />
      </AppProviders>
    </GestureHandlerRootView>,
  );
  // Lets the permission checks that start on mount settle.
  await act(async () => {});
  return { api, device, queryClient, sessionStore };
}

/**
 * Renders `Screen` on top of an empty route named Previous. `navigationActions` collects the payloads
 * (`{ name, params }`) of navigation to other routes, which are not mounted.
 */
export async function renderScreen<Props>(Screen: ComponentType<Props>, options: RenderOptions = {}) {
  const navigation = createNavigationContainerRef<ParamListBase>();
  const navigationActions: unknown[] = [];
  const rendered = await renderInProviders(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params: options.params }] }}
      onUnhandledAction={(action) => navigationActions.push(action.payload)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous" component={EmptyScreen} />
        <Stack.Screen name="Tested" component={Screen as ComponentType} />
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...rendered, navigation, navigationActions };
}

/** Renders a component with the providers and the navigation context of a screen. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  return renderScreen(() => element, options);
}
