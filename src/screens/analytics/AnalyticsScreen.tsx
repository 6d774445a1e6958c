import { View } from 'react-native';

export function AnalyticsScreen() {
  return <View />;
}
