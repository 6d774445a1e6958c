import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../themes';
import { useBottomClearance, useMirrorStyle } from '../ui';

/** The panel with a slanted top edge at the bottom of the scanner. */
export function CounterSheet({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={styles.sheet}>
      <View style={[styles.edge, useMirrorStyle()]}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Polygon points="0,1 1,0 1,1" fill={colors.surface} />
        </Svg>
      </View>
      <View style={[styles.body, { backgroundColor: colors.surface, paddingBottom: useBottomClearance() }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, marginHorizontal: -spacing.screen },
  edge: { height: 24, marginBottom: -1 },
  body: { flexShrink: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.lg, gap: spacing.md },
});
