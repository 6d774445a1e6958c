import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AnalyticsRoutes } from './groups/analytics';
import type { BillingRoutes } from './groups/billing';
import type { CampaignsRoutes } from './groups/campaigns';
import type { CatalogueRoutes } from './groups/catalogue';
import type { FeedRoutes } from './groups/feed';
import type { ListRoutes } from './groups/list';
import type { MenuImportRoutes } from './groups/menuImport';
import type { OnboardingRoutes } from './groups/onboarding';
import type { ProfileRoutes } from './groups/profile';
import type { StoresRoutes } from './groups/stores';
import type { WalletRoutes } from './groups/wallet';

export type BuyerTabRoutes = Record<'Feed' | 'Nearby' | 'Wallet' | 'List' | 'Profile', undefined>;

export type PartnerTabRoutes = Record<
  'Campaigns' | 'PartnerCatalogue' | 'Analytics' | 'Stores' | 'Billing',
  undefined
>;

export type RootRoutes = {
  BuyerTabs: NavigatorScreenParams<BuyerTabRoutes> | undefined;
  PartnerTabs: NavigatorScreenParams<PartnerTabRoutes> | undefined;
  Legal: { document: 'privacy' | 'rules' };
} & AnalyticsRoutes &
  BillingRoutes &
  CampaignsRoutes &
  CatalogueRoutes &
  FeedRoutes &
  ListRoutes &
  MenuImportRoutes &
  OnboardingRoutes &
  ProfileRoutes &
  StoresRoutes &
  WalletRoutes;

/** The props of a stack screen: `function OfferScreen({ route, navigation }: ScreenProps<'Offer'>)`. */
export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** For `useNavigation<RootNavigation>()`, which adds `popTo` and `replace` to the default type. */
export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
