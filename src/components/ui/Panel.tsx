import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemeColor } from '../../context/ThemeContext';
import { spacing, type ThemeColor } from '../../themes';
import { PanelFillContext } from './PanelFillContext';
import { Shape } from './Shape';
import { Touchable } from './Touchable';

interface PanelProps {
  /** Colour of the bar on the start edge; no bar by default. */
  accent?: ThemeColor;
  fill?: ThemeColor;
  shadow?: ThemeColor;
  onPress?: () => void;
  /** Names a pressable panel; without it a screen reader reads the panel's text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Panel({
  accent,
  fill = 'surface',
  shadow,
  onPress,
  label,
  style,
  testID,
  children,
}: PanelProps) {
  const accentColor = useThemeColor(accent ?? fill);
  const panel = (
    <Shape
      kind="cut"
      fill={fill}
      shadow={shadow}
      shadowOffset={6}
      testID={onPress ? undefined : testID}
      style={[styles.panel, accent !== undefined && styles.accented, style]}
    >
      {accent !== undefined && <View style={[styles.accent, { backgroundColor: accentColor }]} />}
      <PanelFillContext value={fill}>{children}</PanelFillContext>
    </Shape>
  );
  if (!onPress) return panel;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} pressedScale={0.98} testID={testID}>
      {panel}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingVertical: 14, gap: spacing.xs },
  accented: { paddingStart: 22 },
  accent: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 6 },
});
