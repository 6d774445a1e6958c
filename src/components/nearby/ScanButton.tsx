import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';

export function ScanButton() {
  const { t } = useTranslation('nearby');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="qrcode-scan"
      variant="primary"
      label={t('scan')}
      onPress={() => navigation.navigate('CatalogueScanner')}
    />
  );
}
