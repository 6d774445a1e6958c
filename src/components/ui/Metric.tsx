import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemeColor } from '../../context/ThemeContext';
import type { ThemeColor } from '../../themes';
import { AppText } from './AppText';

interface MetricProps {
  value: number | string;
  label: string;
  /** Colour of the bar on the start edge. */
  color?: ThemeColor;
  size?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Metric({ value, label, color = 'primary', size = 34, style, testID }: MetricProps) {
  return (
    <View
      accessible
      testID={testID}
      style={[styles.metric, { borderStartColor: useThemeColor(color) }, style]}
    >
      <AppText variant="numeral" size={size} shrinksToFit>
        {value}
      </AppText>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { flexShrink: 1, borderStartWidth: 5, paddingStart: 10 },
});
