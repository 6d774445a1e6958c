import { View } from 'react-native';

export function NoticesScreen() {
  return <View />;
}
