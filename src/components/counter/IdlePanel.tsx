import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePartner } from '../../services/partner';
import { useTodayRedemptions, type Redemption } from '../../services/redemptions';
import { spacing } from '../../themes';
import { AppText, Banner, Button, IconButton } from '../ui';
import { RedemptionRow } from './RedemptionRow';

interface IdlePanelProps {
  storeId: string;
  isTitleHidden: boolean;
  onUndo: (redemption: Redemption) => void;
}

/** Between two customers: the latest redemption of the store, and the way to the others. */
export function IdlePanel({ storeId, isTitleHidden, onUndo }: IdlePanelProps) {
  const { t } = useTranslation(['counter', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasBrand = Boolean(usePartner().data?.brand);
  const latestRedemption = useTodayRedemptions(storeId).data?.[0];
  return (
    <>
      {isOnline && !isTitleHidden && (
        <AppText role="heading" variant="title" size={24}>
          {t('ready')}
        </AppText>
      )}
      {!isOnline && <Banner icon="wifi-off" message={t('common:errors.offline')} />}
      {isOnline && latestRedemption && (
        <View style={styles.latest}>
          <AppText variant="label" color="textMuted">
            {t('lastRedemption')}
          </AppText>
          <RedemptionRow redemption={latestRedemption} fill="background" onUndo={onUndo} />
        </View>
      )}
      <View style={styles.actions}>
        <Button
          style={styles.logButton}
          variant="secondary"
          size="small"
          icon="history"
          label={t('log.open')}
          onPress={() => navigation.navigate('RedemptionLog', { storeId })}
        />
        {!hasBrand && (
          <IconButton
            icon="store-plus"
            label={t('createBrand')}
            onPress={() => navigation.navigate('BrandSetup')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  latest: { gap: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logButton: { flex: 1 },
});
