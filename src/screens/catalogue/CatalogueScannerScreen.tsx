import { View } from 'react-native';

export function CatalogueScannerScreen() {
  return <View />;
}
