import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderCount } from '../../components/HeaderCount';
import { NoticeBell } from '../../components/notices/NoticeBell';
import { ChipGroup, Screen, ScreenHeader } from '../../components/ui';
import { ActiveGroup, PastGroup } from '../../components/wallet/WalletGroups';
import { useNow } from '../../hooks/useNow';
import { useActiveCoupons, type CouponStatus } from '../../services/wallet';
import { getCouponStatus } from '../../utils/coupons';

const GROUPS: CouponStatus[] = ['active', 'redeemed', 'expired', 'transferred-out'];
const EXPIRY_CHECK_INTERVAL_MS = 15_000;

function ActiveCount({ now }: { now: number }) {
  const { t } = useTranslation('wallet');
  const coupons = useActiveCoupons().data?.filter((coupon) => getCouponStatus(coupon, now) === 'active');
  return coupons ? <HeaderCount value={coupons.length} label={t('readyToUse')} /> : null;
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
      {group === 'active' ? (
        <ActiveGroup now={now} />
      ) : (
        <PastGroup key={group} status={group} now={now} onShowActive={() => setGroup('active')} />
      )}
    </Screen>
  );
}
