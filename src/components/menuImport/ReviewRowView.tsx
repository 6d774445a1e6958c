import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import type { ReviewRow } from '../../utils/menuReview';
import { formatMoney } from '../../utils/money';
import { Price } from '../deals/Price';
import { AppText, Badge, Checkbox, Icon, Panel, Touchable } from '../ui';

interface ReviewRowViewProps {
  row: ReviewRow;
  onToggle: () => void;
  onEdit: () => void;
}

export function ReviewRowView({ row, onToggle, onEdit }: ReviewRowViewProps) {
  const { t } = useTranslation('menuImport');
  const { existingPrice } = row;
  const existingLabel =
    existingPrice &&
    (existingPrice.amountMinor === row.price.amountMinor
      ? t('review.unchanged')
      : t('review.previousPrice', { price: formatMoney(existingPrice) }));
  const editLabel = [
    t('review.edit', { name: row.name }),
    formatMoney(row.price),
    row.isDoubtful && t('review.doubtful'),
    existingLabel,
  ];

  return (
    <Panel accent={row.isDoubtful ? 'warning' : 'surface'} style={styles.panel}>
      <Checkbox
        label={t('review.include', { name: row.name })}
        isLabelHidden
        value={row.isIncluded}
        onChange={onToggle}
      />
      <Touchable
        aria-label={editLabel.filter(Boolean).join(', ')}
        onPress={onEdit}
        pressedScale={0.98}
        style={styles.details}
      >
        <View style={styles.line}>
          <AppText variant="bodyBold" color={row.isIncluded ? 'text' : 'textMuted'} style={styles.name}>
            {row.name}
          </AppText>
          <Price money={row.price} size={22} color={row.isIncluded ? 'primary' : 'textMuted'} />
          <Icon name="pencil" size={16} color="textMuted" />
        </View>
        {row.description !== '' && (
          <AppText size={13} color="textMuted" numberOfLines={2}>
            {row.description}
          </AppText>
        )}
        {(row.isDoubtful || existingLabel) && (
          <View style={styles.badges}>
            {row.isDoubtful && <Badge icon="alert" color="warning" label={t('review.doubtful')} />}
            {existingLabel && <Badge icon="sync" color="info" label={existingLabel} />}
          </View>
        )}
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
  },
  details: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingBottom: spacing.xs },
});
