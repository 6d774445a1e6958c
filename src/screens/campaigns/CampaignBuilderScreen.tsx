import { View } from 'react-native';

export function CampaignBuilderScreen() {
  return <View />;
}
