import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoreDetail } from '../../services/stores';
import { categoryStyles, spacing } from '../../themes';
import { AppText, Artwork, Badge, BrandLogo, InfoLine, Panel } from '../ui';

export function StoreHero({ store }: { store: StoreDetail }) {
  const { t } = useTranslation();
  return (
    <View>
      <Artwork category={store.category} width="100%" height={112} />
      <Badge
        isInverted
        color={categoryStyles[store.category].color}
        label={t(`categories.${store.category}`)}
        style={styles.category}
      />
      <Panel style={styles.panel}>
        <View style={styles.identity}>
          <BrandLogo name={store.brandName} logoUrl={store.logoUrl} size={52} />
          <View style={styles.names}>
            <AppText role="heading" variant="title" size={26}>
              {store.brandName}
            </AppText>
            <AppText variant="label" size={15} color="textMuted">
              {store.name}
            </AppText>
          </View>
        </View>
        <InfoLine icon="map-marker" text={store.address} />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  category: { position: 'absolute', top: spacing.md, end: spacing.md },
  panel: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
