import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { Deal } from '../../services/deals';
import { spacing } from '../../themes';
import { formatRelativeTime } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { formatPackCount } from '../../utils/listRows';
import { formatMoney, getMoneyParts } from '../../utils/money';
import { getRewardValueText } from '../../utils/rewards';
import { AppText, Badge, Panel, ProgressBar, Touchable } from '../ui';
import { Price } from './Price';
import { StoreName } from './StoreName';

const NARROW_PRICE_SCALE = 0.8;

interface DealRowProps {
  deal: Deal;
  /** The name on the list. A deal shows its own name only when it differs. */
  entryName: string;
  isBest: boolean;
  isHighest: boolean;
  isOnList: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

function PackDetails({ deal, entryName }: Pick<DealRowProps, 'deal' | 'entryName'>) {
  const { t } = useTranslation('deals');
  const { name, packCount, unitPrice, total, comparableTotal } = deal;
  const hasOwnName = name.toLowerCase() !== entryName.toLowerCase();
  const packText = joinDetails([
    packCount > 1 ? formatPackCount(packCount, name) : hasOwnName && name,
    unitPrice && t(`unitPrice.${unitPrice.unit}`, { price: formatMoney(unitPrice.price) }),
  ]);
  return (
    <>
      {packText !== '' && <AppText size={13}>{packText}</AppText>}
      {comparableTotal.amountMinor !== total.amountMinor && (
        <AppText size={13}>{t('forYourAmount', { price: formatMoney(comparableTotal) })}</AppText>
      )}
    </>
  );
}

function CouponDetails({ deal: { reward, subtotal } }: Pick<DealRowProps, 'deal'>) {
  const { t } = useTranslation('deals');
  if (!reward) return null;
  return (
    <View style={styles.coupon}>
      <AppText variant="label" color="textMuted" style={styles.struck}>
        {getMoneyParts(subtotal).amount}
      </AppText>
      <AppText variant="label" color="warning" style={styles.shrinking}>
        {t('withCoupon', { value: getRewardValueText(reward) })}
      </AppText>
    </View>
  );
}

export function DealRow({
  deal,
  entryName,
  isBest,
  isHighest,
  isOnList,
  isSelected,
  onSelect,
}: DealRowProps) {
  const { t } = useTranslation('deals');
  const { product, distanceMeters, savings, comparableTotal } = deal;
  const highestMinor = comparableTotal.amountMinor + savings.amountMinor;
  const color = isBest ? 'success' : 'outline';
  const priceSize = (isBest ? 42 : 34) * (useIsNarrowWidth() ? NARROW_PRICE_SCALE : 1);
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} pressedScale={0.98}>
      <Panel accent={isSelected && !isBest ? 'primary' : color} shadow={isSelected ? 'secondary' : undefined}>
        {(isBest || isOnList) && (
          <View style={styles.badges}>
            {isBest && <Badge label={t('bestPrice')} color="success" />}
            {isOnList && (
              <Badge label={t('onYourList')} icon="format-list-checks" color="primary" isInverted />
            )}
          </View>
        )}
        <View style={styles.summary}>
          <StoreName store={product} distanceMeters={distanceMeters} />
          <View style={styles.price}>
            <Price money={deal.total} size={priceSize} color={isBest ? 'success' : 'text'} />
            {savings.amountMinor > 0 && (
              <AppText variant="label" color="success" align="end">
                {t('save', { amount: getMoneyParts(savings).amount })}
              </AppText>
            )}
            {isHighest && (
              <AppText variant="label" color="textMuted" align="end">
                {t('highest')}
              </AppText>
            )}
          </View>
        </View>
        <CouponDetails deal={deal} />
        <PackDetails deal={deal} entryName={entryName} />
        <ProgressBar value={comparableTotal.amountMinor / highestMinor} color={color} style={styles.bar} />
        <AppText size={12} color="textMuted">
          {t('priceUpdated', { time: formatRelativeTime(deal.priceUpdatedAt) })}
        </AppText>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  price: { alignItems: 'flex-end' },
  coupon: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  struck: { textDecorationLine: 'line-through' },
  shrinking: { flexShrink: 1 },
  bar: { marginTop: spacing.xs, marginEnd: spacing.sm },
});
