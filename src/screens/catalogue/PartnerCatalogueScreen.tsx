import { View } from 'react-native';

export function PartnerCatalogueScreen() {
  return <View />;
}
