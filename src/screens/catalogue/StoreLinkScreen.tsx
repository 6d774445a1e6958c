import { View } from 'react-native';

export function StoreLinkScreen() {
  return <View />;
}
