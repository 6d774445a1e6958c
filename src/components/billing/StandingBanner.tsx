import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBilling } from '../../services/billing';
import { Banner } from '../ui';
import { getStandingAlert } from './standing';

/** The 30-day warning or block outside the Billing tab. */
export function StandingBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: billing } = useBilling();
  const alert = billing && getStandingAlert(billing);
  if (!alert) return null;
  const openBilling = () => navigation.navigate('PartnerTabs', { screen: 'Billing' });
  return (
    <Banner
      message={alert.title}
      icon={alert.icon}
      color={alert.color}
      action={{ label: t('tabs.Billing'), onPress: openBilling }}
    />
  );
}
