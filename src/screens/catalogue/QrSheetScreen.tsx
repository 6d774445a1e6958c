import { View } from 'react-native';

export function QrSheetScreen() {
  return <View />;
}
