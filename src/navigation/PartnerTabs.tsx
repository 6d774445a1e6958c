import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/ui';
import { useAppMode } from '../context/AppModeContext';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { BillingScreen } from '../screens/billing/BillingScreen';
import { CampaignsScreen } from '../screens/campaigns/CampaignsScreen';
import { PartnerCatalogueScreen } from '../screens/catalogue/PartnerCatalogueScreen';
import { StoresScreen } from '../screens/stores/StoresScreen';
import type { PartnerTabRoutes } from './types';

const Tab = createBottomTabNavigator<PartnerTabRoutes>();

const ICONS = {
  Campaigns: 'bullhorn',
  PartnerCatalogue: 'book-open-variant',
  Analytics: 'chart-bar',
  Stores: 'store',
  Billing: 'receipt-text',
} as const;

export function PartnerTabs() {
  const { t } = useTranslation();
  const { initialPartnerTab } = useAppMode();
  return (
    <Tab.Navigator
      initialRouteName={initialPartnerTab}
      tabBar={(props) => <TabBar {...props} icons={ICONS} />}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
    >
      <Tab.Screen name="Campaigns" component={CampaignsScreen} />
      <Tab.Screen name="PartnerCatalogue" component={PartnerCatalogueScreen} />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      <Tab.Screen name="Stores" component={StoresScreen} />
      <Tab.Screen name="Billing" component={BillingScreen} />
    </Tab.Navigator>
  );
}
