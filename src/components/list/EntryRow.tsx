import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import { joinDetails } from '../../utils/details';
import type { ListEntry } from '../../utils/listEdits';
import { formatMoney } from '../../utils/money';
import { AppText, Checkbox, Icon, IconButton, Panel, Touchable } from '../ui';

interface EntryRowProps {
  entry: ListEntry;
  onCheck: (isChecked: boolean) => void;
  onEdit: () => void;
  onCompare: () => void;
}

export function EntryRow({ entry, onCheck, onEdit, onCompare }: EntryRowProps) {
  const { t } = useTranslation('list');
  const { name, quantity, product, isChecked, isPending } = entry;
  const priceText =
    product && formatMoney({ ...product.price, amountMinor: product.price.amountMinor * quantity });
  const soldOutText = product?.isSoldOut && t('soldOut');
  const label = [t('edit', { name, quantity }), priceText, soldOutText, isPending && t('pending')];
  return (
    <Panel style={styles.row}>
      <Checkbox label={name} isLabelHidden value={isChecked} onChange={onCheck} />
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={onEdit}
        pressedScale={0.98}
        style={styles.body}
      >
        <View style={styles.text}>
          <AppText
            variant="heading"
            size={21}
            color={isChecked ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={isChecked && styles.struck}
          >
            {name}
          </AppText>
          {priceText && (
            <AppText variant="label" color={soldOutText ? 'warning' : 'textMuted'}>
              {joinDetails([priceText, soldOutText])}
            </AppText>
          )}
        </View>
        {isPending && <Icon name="cloud-upload-outline" size={18} color="warning" />}
        <AppText variant="numeral" size={26} color={isChecked ? 'textMuted' : 'text'}>
          ×{quantity}
        </AppText>
      </Touchable>
      <IconButton icon="tag-search" color="primary" label={t('bestDealFor', { name })} onPress={onCompare} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    gap: 0,
  },
  body: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.sm,
  },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
