import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { OwnedStore } from '../../services/stores';
import { categoryStyles, spacing } from '../../themes';
import { formatNumber } from '../../utils/numbers';
import { OpenStatus } from '../nearby/OpenStatus';
import { AppText, Badge, Button, IconButton, Panel } from '../ui';

export function OwnedStoreCard({ store }: { store: OwnedStore }) {
  const { t } = useTranslation('stores');
  const navigation = useNavigation();
  const showsIcons = !useIsNarrowWidth();
  const { id: storeId, name } = store;
  return (
    <Panel accent={categoryStyles[store.category].color} style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText role="heading" variant="heading" size={24}>
            {name}
          </AppText>
          <AppText size={13} color="textMuted">
            {store.address}
          </AppText>
        </View>
        <IconButton
          icon="pencil"
          label={t('list.edit', { store: name })}
          onPress={() => navigation.navigate('StoreEditor', { storeId })}
        />
      </View>
      <View style={styles.row}>
        {store.liveCampaignCount > 0 && (
          <Badge
            color="success"
            icon="lightning-bolt"
            label={t('list.campaignCount', { count: store.liveCampaignCount })}
          />
        )}
        {store.isOpenNow === null ? (
          <AppText variant="label" size={14} color="warning">
            {t('list.noHours')}
          </AppText>
        ) : (
          <OpenStatus store={store} />
        )}
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          size="small"
          icon={showsIcons ? 'account-group' : undefined}
          label={t('list.staff', { value: formatNumber(store.staffCount) })}
          onPress={() => navigation.navigate('Staff', { storeId, storeName: name })}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="small"
          icon={showsIcons ? 'qrcode' : undefined}
          label={t('list.qrSheet')}
          onPress={() => navigation.navigate('QrSheet', { storeId })}
          style={styles.action}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.screen },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  action: { flexGrow: 1 },
});
