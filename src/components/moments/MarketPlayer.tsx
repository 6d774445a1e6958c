import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { Schemas } from '../../services/api';
import { formatStyles, spacing, type CategoryName } from '../../themes';
import { formatMoney } from '../../utils/money';
import { AppText, Artwork, Button, Dialog, Icon, Shape, Touchable } from '../ui';
import { ProgressCaption } from './parts/ProgressCaption';
import type { PlayerProps } from './types';

type MarketItem = Schemas['MarketItem'];

const { color } = formatStyles.market;

interface ItemTileProps {
  item: MarketItem;
  category: CategoryName;
  isOpened: boolean;
  onPress: () => void;
}

function ItemTile({ item, category, isOpened, onPress }: ItemTileProps) {
  const { t } = useTranslation('moments');
  const imageHeight = useIsCompactHeight() ? 92 : 126;
  return (
    <Touchable testID="market-item" onPress={onPress} style={styles.tile}>
      <Artwork
        category={category}
        imageUrl={item.imageUrl}
        tones={formatStyles.market}
        width="100%"
        height={imageHeight}
      />
      <Shape kind="cut" edgeSize={12} style={styles.caption}>
        <AppText variant="heading" size={18} numberOfLines={2}>
          {item.name}
        </AppText>
        <AppText variant="numeral" size={21} color={color}>
          {formatMoney(item.price)}
        </AppText>
      </Shape>
      {isOpened && (
        <Shape
          accessible
          role="img"
          aria-label={t('market.opened')}
          fill={color}
          shadow="background"
          shadowOffset={2}
          edgeSize={6}
          style={styles.badge}
        >
          <Icon name="check-bold" size={20} color="textOnAccent" />
        </Shape>
      )}
    </Touchable>
  );
}

export function MarketPlayer({
  offer,
  challenge: { items, itemCount },
  round,
  controls,
}: PlayerProps<'market'>) {
  const { t } = useTranslation('moments');
  const [itemIds, setItemIds] = useState(round.savedAnswers.itemIds ?? []);
  const [shownItem, setShownItem] = useState<MarketItem | null>(null);
  const openedCount = Math.min(itemIds.length, itemCount);
  const isComplete = openedCount === itemCount;
  const { category } = offer.brand;
  const dialogImageHeight = useIsCompactHeight() ? 150 : 230;

  function openItem(item: MarketItem) {
    setShownItem(item);
    if (itemIds.includes(item.id)) return;
    const nextIds = [...itemIds, item.id];
    setItemIds(nextIds);
    controls.saveAnswers({ itemIds: nextIds });
    void impactAsync();
  }

  function claimCoupon() {
    setShownItem(null);
    controls.finishRound({ itemIds });
  }

  const claimButton = (
    <Button
      icon="ticket-confirmation"
      label={t('market.claim')}
      isLoading={controls.isSubmitting}
      onPress={claimCoupon}
    />
  );
  return (
    <>
      <ProgressCaption
        text={t('market.progress', { openedCount, requiredCount: itemCount })}
        doneCount={openedCount}
        totalCount={itemCount}
        color={color}
      />
      <FlatList
        data={items}
        extraData={itemIds}
        numColumns={2}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ItemTile
            item={item}
            category={category}
            isOpened={itemIds.includes(item.id)}
            onPress={() => openItem(item)}
          />
        )}
        columnWrapperStyle={styles.row}
      />
      {isComplete && claimButton}
      {shownItem && (
        <Dialog
          visible
          accent={color}
          title={shownItem.name}
          onClose={() => setShownItem(null)}
          actions={
            isComplete ? (
              claimButton
            ) : (
              <Button label={t('market.keepBrowsing')} onPress={() => setShownItem(null)} />
            )
          }
        >
          <Artwork
            category={category}
            imageUrl={shownItem.imageUrl}
            tones={formatStyles.market}
            width="100%"
            height={dialogImageHeight}
          />
          <View>
            <AppText variant="label" color="textMuted">
              {shownItem.categoryName}
            </AppText>
            <AppText variant="numeral" color={color}>
              {formatMoney(shownItem.price)}
            </AppText>
            {shownItem.description !== '' && <AppText color="textMuted">{shownItem.description}</AppText>}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', marginBottom: spacing.md },
  tile: { width: '48.3%' },
  caption: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    end: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
