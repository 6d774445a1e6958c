import { View } from 'react-native';

export function ListScreen() {
  return <View />;
}
