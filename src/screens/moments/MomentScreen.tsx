import { View } from 'react-native';

export function MomentScreen() {
  return <View />;
}
