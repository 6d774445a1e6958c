import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppMode } from '../context/AppModeContext';
import { useSearchArea } from '../context/SearchAreaContext';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { useDirection } from '../hooks/useDirection';
import { useStoredState } from '../hooks/useStoredState';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { LocationPromptScreen } from '../screens/onboarding/LocationPromptScreen';
import type { SignInKind } from '../services/sessionStore';
import { BuyerTabs } from './BuyerTabs';
import { analyticsScreens } from './groups/analytics';
import { billingScreens } from './groups/billing';
import { campaignsScreens } from './groups/campaigns';
import { catalogueScreens } from './groups/catalogue';
import { feedScreens } from './groups/feed';
import { listScreens } from './groups/list';
import { menuImportScreens } from './groups/menuImport';
import { onboardingScreens } from './groups/onboarding';
import { profileScreens } from './groups/profile';
import { storesScreens } from './groups/stores';
import { walletScreens } from './groups/wallet';
import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import { PartnerHome } from './PartnerHome';
import { SessionEffects } from './SessionEffects';
import { Stack } from './stack';

export function RootNavigator() {
  const { user } = useSession();
  const { mode } = useAppMode();
  const { colors } = useTheme();
  const direction = useDirection();
  const isMotionReduced = useReducedMotion();
  const { permission } = useSearchArea();
  const [signInKind, setSignInKind] = useStoredState<SignInKind | null>('account:signInKind', null);

  if (signInKind && permission === undefined) return null;
  if (signInKind === 'signUp' || (signInKind && mode === 'buyer' && permission === 'undetermined')) {
    return <LocationPromptScreen isNewUser={signInKind === 'signUp'} onDone={() => setSignInKind(null)} />;
  }

  const homeRoute = mode === 'buyer' ? 'BuyerTabs' : 'PartnerTabs';
  const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={theme}
      linking={user ? createLinking(homeRoute) : undefined}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          title: 'Perkade',
          animation: isMotionReduced ? 'fade' : 'default',
          // From iOS 26 a swipe anywhere goes back, which would take over the drag of a slider or a map.
          fullScreenGestureEnabled: false,
        }}
      >
        {user ? (
          // A change of mode drops the screens that the other mode had open.
          <Stack.Group navigationKey={mode}>
            <Stack.Screen name={homeRoute} component={mode === 'buyer' ? BuyerTabs : PartnerHome} />
            {analyticsScreens}
            {billingScreens}
            {campaignsScreens}
            {catalogueScreens}
            {feedScreens}
            {listScreens}
            {menuImportScreens}
            {profileScreens}
            {storesScreens}
            {walletScreens}
          </Stack.Group>
        ) : (
          onboardingScreens
        )}
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
      {user && <SessionEffects />}
    </NavigationContainer>
  );
}
