import { View } from 'react-native';

export function BrandSetupScreen() {
  return <View />;
}
