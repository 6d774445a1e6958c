import { View } from 'react-native';

export function CampaignsScreen() {
  return <View />;
}
