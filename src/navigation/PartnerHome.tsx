import { ScannerScreen } from '../screens/counter/ScannerScreen';
import { PartnerLoadingScreen } from '../screens/profile/PartnerLoadingScreen';
import { BrandSetupScreen } from '../screens/stores/BrandSetupScreen';
import { usePartner } from '../services/partner';
import { PartnerTabs } from './PartnerTabs';

/** An owner gets the tabs, staff get the scanner alone, and anyone else is invited to create a brand. */
export function PartnerHome() {
  const partner = usePartner().data;
  if (!partner) return <PartnerLoadingScreen />;
  if (partner.brand) return <PartnerTabs />;
  return partner.stores.length > 0 ? <ScannerScreen /> : <BrandSetupScreen />;
}
