import { View } from 'react-native';

export function CouponScreen() {
  return <View />;
}
