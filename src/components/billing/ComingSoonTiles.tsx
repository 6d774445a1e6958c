import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { AppText, Icon, SectionLabel, Shape, Touchable } from '../ui';

const PRODUCTS = [
  { name: 'order', icon: 'room-service' },
  { name: 'flowBoard', icon: 'view-column' },
  { name: 'queue', icon: 'human-queue' },
  { name: 'booking', icon: 'calendar-clock' },
] as const;

export function ComingSoonTiles() {
  const { t } = useTranslation('billing');
  return (
    <>
      <SectionLabel title={t('comingSoon.title')} />
      <View style={styles.tiles}>
        {PRODUCTS.map(({ name, icon }) => (
          <Touchable
            key={name}
            disabled
            aria-label={`${t(`comingSoon.${name}`)}, ${t('comingSoon.title')}`}
            style={styles.cell}
          >
            <Shape fill="surface" edgeSize={10} style={styles.tile}>
              <Icon name={icon} size={28} color="outline" />
              <AppText variant="heading" size={20} color="textMuted" align="center">
                {t(`comingSoon.${name}`)}
              </AppText>
              <AppText variant="label" size={12} color="textMuted" align="center">
                {t('comingSoon.title')}
              </AppText>
            </Shape>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexBasis: '40%', flexGrow: 1 },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
});
