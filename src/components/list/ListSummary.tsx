import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { spacing } from '../../themes';
import type { ListEntry } from '../../utils/listEdits';
import { sumRemainingByCurrency } from '../../utils/listRows';
import { Price } from '../deals/Price';
import { AppText, Button, IconButton, Panel, ProgressBar } from '../ui';

export function ListSummary({ entries, onCompare }: { entries: ListEntry[]; onCompare: () => void }) {
  const { t } = useTranslation('list');
  const totals = sumRemainingByCurrency(entries);
  const checkedCount = entries.filter((entry) => entry.isChecked).length;
  const showsIconOnly = useIsNarrowWidth() && totals.length > 0;
  const compareProps = {
    icon: 'scale-balance',
    label: t('compare'),
    disabled: checkedCount === entries.length,
    onPress: onCompare,
  } as const;
  return (
    <Panel accent="primary" style={styles.panel}>
      <View style={styles.row}>
        {totals.length > 0 && (
          <View>
            <AppText variant="label" color="textMuted">
              {t('remainingTotal')}
            </AppText>
            {totals.map((total) => (
              <Price key={total.currency} money={total} size={40} />
            ))}
          </View>
        )}
        {showsIconOnly ? (
          <IconButton {...compareProps} variant="primary" />
        ) : (
          <Button {...compareProps} size="small" style={styles.button} />
        )}
      </View>
      <ProgressBar
        value={checkedCount / entries.length}
        color="success"
        label={t('progress')}
        style={styles.bar}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
  bar: { marginEnd: spacing.sm },
});
