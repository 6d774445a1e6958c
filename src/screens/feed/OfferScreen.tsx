import { View } from 'react-native';

export function OfferScreen() {
  return <View />;
}
