import { View } from 'react-native';

export function StoreEditorScreen() {
  return <View />;
}
