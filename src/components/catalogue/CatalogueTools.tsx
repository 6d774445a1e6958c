import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootNavigation } from '../../navigation/types';
import type { Catalogue } from '../../services/catalogue';
import { useOwnedStores } from '../../services/partner';
import { spacing } from '../../themes';
import { AppText, Icon, Shape, Touchable } from '../ui';

const TOOLS = [
  { route: 'MenuImport', icon: 'file-import' },
  { route: 'QrSheet', icon: 'qrcode' },
  { route: 'CatalogueOrder', icon: 'swap-vertical' },
  { route: 'CatalogueCopy', icon: 'content-copy' },
] as const;

export function CatalogueTools({ catalogue }: { catalogue: Catalogue }) {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation<RootNavigation>();
  const isChain = useOwnedStores().length > 1;
  const tools = TOOLS.filter(({ route }) => route !== 'CatalogueCopy' || isChain);
  return (
    <View style={styles.tools}>
      {tools.map(({ route, icon }) => (
        <Touchable
          key={route}
          aria-label={t(`tools.${route}`)}
          onPress={() => navigation.navigate(route, { storeId: catalogue.store.id })}
          style={styles.tool}
        >
          <Shape fill="surfaceRaised" edgeSize={7} style={styles.tile}>
            <Icon name={icon} size={24} color="primary" />
            <AppText variant="label" size={13} align="center" preservesCase>
              {t(`tools.${route}`)}
            </AppText>
          </Shape>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row' },
  tool: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
