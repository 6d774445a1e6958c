import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { getApiUrl } from '../services/api';
import type { RootRoutes } from './types';

/** The latest link and not only the one of the launch, so that a link opened while signed out survives sign-in. */
function consumePendingUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

/** A link that is handled at once must not stay pending, or the next account to sign in would open it too. */
function subscribeToUrls(listener: (url: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => {
    clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}

/** A link opens its screen on top of `homeRoute`, so that Back leads into the app. */
export function createLinking(homeRoute: 'BuyerTabs' | 'PartnerTabs'): LinkingOptions<RootRoutes> {
  return {
    prefixes: [createURL('/'), getApiUrl()],
    getInitialURL: consumePendingUrl,
    subscribe: subscribeToUrls,
    config: {
      initialRouteName: homeRoute,
      screens: {
        StoreLink: 'c/:qrSlug',
        Coupon: 'coupons/:couponId',
        Offer: 'offers/:campaignId',
        Store: 'stores/:storeId',
      },
    },
  };
}
