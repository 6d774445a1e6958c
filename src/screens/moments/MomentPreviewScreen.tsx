import { View } from 'react-native';

export function MomentPreviewScreen() {
  return <View />;
}
