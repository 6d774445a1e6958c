import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PurchasePlan } from '../../services/deals';
import { spacing, type ThemeColor } from '../../themes';
import { formatPackCount } from '../../utils/listRows';
import { getMoneyParts } from '../../utils/money';
import { getRewardSummary } from '../../utils/rewards';
import { isolateLeftToRight } from '../../utils/text';
import { AppText, Panel } from '../ui';
import { Price } from './Price';
import { StoreName } from './StoreName';

function ReceiptLine({ text, amount, color }: { text: string; amount: string; color?: ThemeColor }) {
  return (
    <View accessible style={styles.line}>
      <AppText size={14} color={color} style={styles.text}>
        {text}
      </AppText>
      <AppText variant="numeral" size={18} color={color ?? 'textMuted'}>
        {isolateLeftToRight(amount)}
      </AppText>
    </View>
  );
}

/** What a plan buys in one store, laid out as a receipt. */
export function BasketPanel({ basket }: { basket: PurchasePlan['baskets'][number] }) {
  const { t } = useTranslation('deals');
  const store = basket.lines[0]?.product;
  return (
    <Panel accent="primary">
      <View style={styles.line}>
        {store && <StoreName store={store} distanceMeters={basket.distanceMeters} />}
        <Price money={basket.total} size={30} />
      </View>
      {basket.lines.map(({ itemId, name, packCount, subtotal }) => (
        <ReceiptLine
          key={itemId}
          text={formatPackCount(packCount, name)}
          amount={getMoneyParts(subtotal).amount}
        />
      ))}
      {basket.discounts.map(({ couponId, reward, amount }) => (
        <ReceiptLine
          key={couponId}
          text={t('comparison.coupon', { summary: getRewardSummary(reward) })}
          amount={`−${getMoneyParts(amount).amount}`}
          color="success"
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
