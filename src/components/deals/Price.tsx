import { StyleSheet, View } from 'react-native';
import type { ThemeColor } from '../../themes';
import { formatMoney, getMoneyParts, type Money } from '../../utils/money';
import { AppText } from '../ui';

/** Longer amounts are set proportionally smaller, so that they leave room for the text beside them. */
const FULL_SIZE_LENGTH = 6;

interface PriceProps {
  money: Money;
  size: number;
  color?: ThemeColor;
}

/** A large amount with a small currency symbol. */
export function Price({ money, size, color = 'text' }: PriceProps) {
  const { amount, symbol, isSymbolFirst } = getMoneyParts(money);
  const amountSize = size * Math.min(1, FULL_SIZE_LENGTH / amount.length);
  return (
    <View
      accessible
      role="img"
      aria-label={formatMoney(money)}
      style={[styles.price, isSymbolFirst && styles.reversed]}
    >
      <AppText variant="numeral" size={amountSize} color={color}>
        {amount}
      </AppText>
      <AppText variant="numeral" size={Math.max(14, amountSize / 2)} color={color}>
        {symbol}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  reversed: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
});
