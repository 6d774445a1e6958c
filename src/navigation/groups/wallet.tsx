import { RedemptionLogScreen } from '../../screens/counter/RedemptionLogScreen';
import { ScannerScreen } from '../../screens/counter/ScannerScreen';
import { NoticesScreen } from '../../screens/notices/NoticesScreen';
import { NotificationSettingsScreen } from '../../screens/notices/NotificationSettingsScreen';
import { CouponScreen } from '../../screens/wallet/CouponScreen';
import { CouponTransferScreen } from '../../screens/wallet/CouponTransferScreen';
import { Stack } from '../stack';

export type WalletRoutes = {
  Coupon: { couponId: string };
  CouponTransfer: { couponId: string };
  Notices: undefined;
  NotificationSettings: undefined;
  Scanner: undefined;
  RedemptionLog: { storeId: string };
};

export const walletScreens = (
  <Stack.Group>
    <Stack.Screen name="Coupon" component={CouponScreen} getId={({ params }) => params.couponId} />
    <Stack.Screen name="CouponTransfer" component={CouponTransferScreen} />
    <Stack.Screen name="Notices" component={NoticesScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="Scanner" component={ScannerScreen} />
    <Stack.Screen name="RedemptionLog" component={RedemptionLogScreen} />
  </Stack.Group>
);
