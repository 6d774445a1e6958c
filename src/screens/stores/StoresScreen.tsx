import { View } from 'react-native';

export function StoresScreen() {
  return <View />;
}
