import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../hooks/useIsNarrowWidth';
import { spacing } from '../themes';
import { AppText, Numeral } from './ui';

/** The number at the end of a tab's header, such as "04 ready to use". */
export function HeaderCount({ value, label }: { value: number; label: string }) {
  const isNarrow = useIsNarrowWidth();
  return (
    <View accessible style={styles.count}>
      <Numeral value={value} size={isNarrow ? 30 : 38} color="primary" />
      <AppText variant="label" size={isNarrow ? 12 : 13} color="textMuted" align="end">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the header at its height when a taller Arabic label appears.
  count: { alignItems: 'flex-end', maxWidth: 104, marginVertical: -spacing.xs },
});
