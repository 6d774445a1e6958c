import { StaffRemovalDialog } from '../components/counter/StaffRemovalDialog';
import { useAppMode } from '../context/AppModeContext';
import { useExpiryReminders } from '../hooks/useExpiryReminders';
import { useWalletSync } from '../hooks/useWalletSync';
import { useListSync } from '../services/listSync';
import { useAccountRefresh } from '../services/account';
import { useCountries } from '../services/cities';
import { navigationRef } from './navigationRef';

function openCoupon(couponId: string): void {
  navigationRef.navigate('Coupon', { couponId });
}

/** Mounted from sign-in to sign-out, in both modes. Background work of a feature is one hook call here. */
export function SessionEffects() {
  useAccountRefresh();
  // Stores the country names, so that a form that opens offline shows a name and not a code.
  useCountries();
  useListSync();
  useWalletSync();
  useExpiryReminders(openCoupon);
  return useAppMode().mode === 'partner' ? <StaffRemovalDialog /> : null;
}
