import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type IconName, type ThemeColor } from '../../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Panel } from './Panel';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colour of the icon. */
  color?: ThemeColor;
  accent?: ThemeColor;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color = 'primary',
  leading,
  trailing,
  ...panelProps
}: ListRowProps) {
  return (
    <Panel {...panelProps} style={styles.row}>
      {leading}
      {icon && <Icon name={icon} size={24} color={color} />}
      <View style={styles.text}>
        <AppText variant="heading" size={21}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText size={13} color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (panelProps.onPress && <Icon name="chevron-right" color="textMuted" />)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
});
