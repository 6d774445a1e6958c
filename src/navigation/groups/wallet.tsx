import { ScannerScreen } from '../../screens/counter/ScannerScreen';
import { NoticesScreen } from '../../screens/notices/NoticesScreen';
import { NotificationSettingsScreen } from '../../screens/notices/NotificationSettingsScreen';
import { CouponScreen } from '../../screens/wallet/CouponScreen';
import { Stack } from '../stack';

export type WalletRoutes = {
  Coupon: { couponId: string };
  Notices: undefined;
  NotificationSettings: undefined;
  Scanner: undefined;
};

export const walletScreens = (
  <Stack.Group>
    <Stack.Screen name="Coupon" component={CouponScreen} />
    <Stack.Screen name="Notices" component={NoticesScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="Scanner" component={ScannerScreen} />
  </Stack.Group>
);
