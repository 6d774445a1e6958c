import { View } from 'react-native';

export function ItemEditorScreen() {
  return <View />;
}
