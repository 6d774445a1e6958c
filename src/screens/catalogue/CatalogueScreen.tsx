import { View } from 'react-native';

export function CatalogueScreen() {
  return <View />;
}
