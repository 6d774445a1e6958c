import { View } from 'react-native';

export function LegalScreen() {
  return <View />;
}
