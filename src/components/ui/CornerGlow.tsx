import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useMirrorStyle } from './useMirrorStyle';

export function CornerGlow() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, useMirrorStyle()]}>
      <Svg width={180} height={130}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.secondary} stopOpacity={0.34} />
            <Stop offset="1" stopColor={colors.secondary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Polygon points="60,0 180,0 180,130 0,130" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, end: 0, pointerEvents: 'none' },
});
