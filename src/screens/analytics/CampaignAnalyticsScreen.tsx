import { View } from 'react-native';

export function CampaignAnalyticsScreen() {
  return <View />;
}
