import { StyleSheet, View } from 'react-native';
import type { CatalogueItem } from '../../services/catalogue';
import { getMoneyParts } from '../../utils/money';
import { AppText } from '../ui';

export function ItemPrice({ item, size }: { item: CatalogueItem; size: number }) {
  const { amount, symbol, isSymbolFirst } = getMoneyParts(item.price);
  const color = item.isSoldOut ? 'textMuted' : 'primary';
  return (
    <View style={[styles.price, { flexDirection: isSymbolFirst ? 'row-reverse' : 'row' }]}>
      <AppText variant="numeral" size={size} color={color}>
        {amount}
      </AppText>
      <AppText variant="heading" size={size * 0.66} color={color}>
        {symbol}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'baseline', gap: 3 },
});
