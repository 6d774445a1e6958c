import { View } from 'react-native';

export function FeedScreen() {
  return <View />;
}
