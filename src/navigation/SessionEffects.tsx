import { useListSync } from '../services/listSync';
import { useAccountRefresh } from '../services/account';

/** Mounted from sign-in to sign-out, in both modes. Background work of a feature is one hook call here. */
export function SessionEffects() {
  useAccountRefresh();
  useListSync();
  return null;
}
