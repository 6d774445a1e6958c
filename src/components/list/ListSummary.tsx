import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import type { ListEntry } from '../../utils/listEdits';
import { sumRemainingByCurrency } from '../../utils/listRows';
import { Price } from '../deals/Price';
import { AppText, Button, Panel, ProgressBar } from '../ui';

export function ListSummary({ entries, onCompare }: { entries: ListEntry[]; onCompare: () => void }) {
  const { t } = useTranslation('list');
  const totals = sumRemainingByCurrency(entries);
  const checkedCount = entries.filter((entry) => entry.isChecked).length;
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
        <Button
          size="small"
          icon="scale-balance"
          label={t('compare')}
          disabled={checkedCount === entries.length}
          onPress={onCompare}
          style={styles.button}
        />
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
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
  bar: { marginEnd: spacing.sm },
});
