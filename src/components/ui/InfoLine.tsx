import { StyleSheet, View } from 'react-native';
import { spacing, type IconName, type ThemeColor } from '../../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An icon and one sentence, as in a coupon's terms. */
export function InfoLine({
  icon,
  text,
  color = 'primary',
}: {
  icon: IconName;
  text: string;
  color?: ThemeColor;
}) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={21} color={color} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});
