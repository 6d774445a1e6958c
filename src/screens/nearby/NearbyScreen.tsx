import { View } from 'react-native';

export function NearbyScreen() {
  return <View />;
}
