import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoticeBell } from '../../components/notices/NoticeBell';
import { AppText, ChipGroup, Numeral, Screen, ScreenHeader } from '../../components/ui';
import { ActiveGroup, PastGroup } from '../../components/wallet/WalletGroups';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { useNow } from '../../hooks/useNow';
import { useActiveCoupons, type CouponStatus } from '../../services/wallet';
import { getCouponStatus } from '../../utils/coupons';

const GROUPS: CouponStatus[] = ['active', 'redeemed', 'expired', 'transferred-out'];
const EXPIRY_CHECK_INTERVAL_MS = 15_000;

function ActiveCount({ now }: { now: number }) {
  const { t } = useTranslation('wallet');
  const isNarrow = useIsNarrowWidth();
  const coupons = useActiveCoupons().data?.filter((coupon) => getCouponStatus(coupon, now) === 'active');
  if (!coupons) return null;
  return (
    <View accessible style={styles.count}>
      <Numeral value={coupons.length} size={isNarrow ? 30 : 38} color="primary" />
      <AppText variant="label" size={isNarrow ? 12 : 13} color="textMuted" align="end">
        {t('readyToUse')}
      </AppText>
    </View>
  );
}

export function WalletScreen() {
  const { t } = useTranslation(['wallet', 'common']);
  const [group, setGroup] = useState<CouponStatus>('active');
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const header = (
    <>
      <ScreenHeader
        title={t('common:tabs.Wallet')}
        trailing={
          <>
            <ActiveCount now={now} />
            <NoticeBell />
          </>
        }
      />
      <ChipGroup
        label={t('groupLabel')}
        options={GROUPS.map((value) => ({ value, label: t(`groups.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
    </>
  );
  return (
    <Screen layout="list" header={header}>
      {group === 'active' ? <ActiveGroup now={now} /> : <PastGroup key={group} status={group} now={now} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: 'flex-end', maxWidth: 104 },
});
