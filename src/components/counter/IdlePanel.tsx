import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTodayRedemptions, type Redemption } from '../../services/redemptions';
import { AppText, Banner, Button } from '../ui';
import { RedemptionRow } from './RedemptionRow';

/** Between two customers: the latest redemption of the store, and the way to the others. */
export function IdlePanel({
  storeId,
  onUndo,
}: {
  storeId: string;
  onUndo: (redemption: Redemption) => void;
}) {
  const { t } = useTranslation(['counter', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const latestRedemption = useTodayRedemptions(storeId).data?.[0];
  return (
    <>
      <AppText role="heading" variant="title" size={24}>
        {t('ready')}
      </AppText>
      {!isOnline && <Banner icon="wifi-off" message={t('common:errors.offline')} />}
      {isOnline && latestRedemption && (
        <RedemptionRow redemption={latestRedemption} fill="background" onUndo={onUndo} />
      )}
      <Button
        variant="secondary"
        size="small"
        icon="history"
        label={t('log.open')}
        onPress={() => navigation.navigate('RedemptionLog', { storeId })}
      />
    </>
  );
}
