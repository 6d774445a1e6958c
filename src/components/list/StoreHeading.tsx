import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import type { ListProduct } from '../../utils/listEdits';
import { getBranchName } from '../../utils/listRows';
import type { Money } from '../../utils/money';
import { Price } from '../deals/Price';
import { AppText, SectionLabel } from '../ui';

export function StoreHeading({ store, total }: { store: ListProduct | null; total: Money | undefined }) {
  const { t } = useTranslation('list');
  const branchName = store && getBranchName(store);
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <SectionLabel title={store?.brandName ?? t('anyStore')} />
        {branchName && (
          <AppText variant="label" color="textMuted" style={styles.branch}>
            {branchName}
          </AppText>
        )}
      </View>
      {total && <Price money={total} size={24} color="textMuted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, paddingVertical: spacing.xs },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  branch: { flexShrink: 1, paddingBottom: spacing.xs },
});
