import { View } from 'react-native';

export function StoreScreen() {
  return <View />;
}
