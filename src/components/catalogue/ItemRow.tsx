import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { CatalogueItem } from '../../services/catalogue';
import { spacing, type CategoryName, type ThemeColor } from '../../themes';
import { Price } from '../deals/Price';
import { AppText, Artwork, Panel, Touchable } from '../ui';

export const ITEM_ROW_HEIGHT = 96;

interface ItemRowProps {
  item: CatalogueItem;
  storeCategory: CategoryName;
  accent?: ThemeColor;
  badge?: ReactNode;
  /** A control of its own, outside the pressable area. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function ItemRow({ item, storeCategory, accent, badge, trailing, onPress }: ItemRowProps) {
  const artworkSize = useIsNarrowWidth() ? 48 : 68;
  return (
    <Panel accent={accent} style={styles.row}>
      <Touchable onPress={() => onPress()} pressedScale={0.98} style={styles.summary}>
        <Artwork
          category={storeCategory}
          imageUrl={item.imageUrl}
          height={artworkSize}
          style={item.isSoldOut && styles.soldOut}
        />
        <View style={styles.text}>
          <AppText
            variant="heading"
            size={21}
            numberOfLines={2}
            color={item.isSoldOut ? 'textMuted' : 'text'}
          >
            {item.name}
          </AppText>
          {item.description !== '' && (
            <AppText size={13} color="textMuted" numberOfLines={2}>
              {item.description}
            </AppText>
          )}
          <View style={styles.priceLine}>
            <Price money={item.price} color={item.isSoldOut ? 'textMuted' : 'primary'} size={24} />
            {badge}
          </View>
        </View>
      </Touchable>
      {trailing}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ITEM_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingStart: 14,
    paddingEnd: spacing.md,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  soldOut: { opacity: 0.4 },
  text: { flex: 1, gap: 2 },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
