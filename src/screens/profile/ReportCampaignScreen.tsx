import { View } from 'react-native';

export function ReportCampaignScreen() {
  return <View />;
}
