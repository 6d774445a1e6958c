import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useListActions, type ProductSwitch } from '../services/list';

/** Returns a function that points list entries at the chosen offers and goes back to the list. */
export function useApplyOffers(): (offers: ProductSwitch[]) => void {
  const { t } = useTranslation('deals');
  const navigation = useNavigation();
  const { switchProducts } = useListActions();
  return (offers) => {
    switchProducts(offers);
    toast.success(t('applied'));
    navigation.goBack();
  };
}
