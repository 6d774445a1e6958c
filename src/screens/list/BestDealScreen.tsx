import { View } from 'react-native';

export function BestDealScreen() {
  return <View />;
}
