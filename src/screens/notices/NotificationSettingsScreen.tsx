import { View } from 'react-native';

export function NotificationSettingsScreen() {
  return <View />;
}
