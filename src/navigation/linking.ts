import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { getApiUrl } from '../services/api';
import type { RootRoutes } from './types';

/** A link opens its screen on top of `homeRoute`, so that Back leads into the app. */
export function createLinking(homeRoute: 'BuyerTabs' | 'PartnerTabs'): LinkingOptions<RootRoutes> {
  return {
    prefixes: [createURL('/'), getApiUrl()],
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
