import { View } from 'react-native';

export function MenuImportScreen() {
  return <View />;
}
