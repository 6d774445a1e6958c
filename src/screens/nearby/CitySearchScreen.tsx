import { View } from 'react-native';

export function CitySearchScreen() {
  return <View />;
}
