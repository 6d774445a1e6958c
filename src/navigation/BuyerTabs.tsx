import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/ui';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { ListScreen } from '../screens/list/ListScreen';
import { NearbyScreen } from '../screens/nearby/NearbyScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import type { BuyerTabRoutes } from './types';

const Tab = createBottomTabNavigator<BuyerTabRoutes>();

const ICONS = {
  Feed: 'lightning-bolt',
  Nearby: 'map-marker-radius',
  Wallet: 'ticket-confirmation',
  List: 'format-list-checks',
  Profile: 'account',
} as const;

export function BuyerTabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} icons={ICONS} />}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="List" component={ListScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
