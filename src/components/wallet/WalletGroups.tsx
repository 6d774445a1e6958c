import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveCoupons, usePastCoupons, type PastCouponStatus } from '../../services/wallet';
import { getCouponStatus } from '../../utils/coupons';
import { ReminderPrompt } from '../notices/ReminderPrompt';
import { EmptyState, QueryBoundary, SkeletonRows } from '../ui';
import { CouponList } from './CouponList';

const EMPTY_ICONS = {
  redeemed: 'check-decagram',
  expired: 'clock-outline',
  'transferred-out': 'gift-outline',
} as const;

const skeleton = <SkeletonRows count={4} height={96} />;

function useFindOffersAction() {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  return {
    label: t('empty.findOffers'),
    icon: 'lightning-bolt',
    onPress: () => navigation.navigate('BuyerTabs', { screen: 'Feed' }),
  } as const;
}

function NoActiveCoupons() {
  const { t } = useTranslation('wallet');
  const findOffersAction = useFindOffersAction();
  const pastQueries = [
    usePastCoupons('redeemed'),
    usePastCoupons('expired'),
    usePastCoupons('transferred-out'),
  ];
  const hasPastCoupons = [useActiveCoupons(), ...pastQueries].some(({ data }) => data?.length);
  if (!hasPastCoupons && pastQueries.some(({ isLoading }) => isLoading)) return skeleton;
  return (
    <EmptyState
      icon="ticket-confirmation"
      title={t(hasPastCoupons ? 'empty.active.noneLeftTitle' : 'empty.active.title')}
      message={t('empty.active.message')}
      action={findOffersAction}
    />
  );
}

export function ActiveGroup({ now }: { now: number }) {
  const query = useActiveCoupons();
  const coupons = query.data?.filter((coupon) => getCouponStatus(coupon, now) === 'active') ?? [];
  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {() => (
        <CouponList
          coupons={coupons}
          now={now}
          query={query}
          footer={coupons.length > 0 ? <ReminderPrompt /> : undefined}
          empty={<NoActiveCoupons />}
        />
      )}
    </QueryBoundary>
  );
}

interface PastGroupProps {
  status: PastCouponStatus;
  now: number;
  onShowActive: () => void;
}

export function PastGroup({ status, now, onShowActive }: PastGroupProps) {
  const { t } = useTranslation('wallet');
  const findOffersAction = useFindOffersAction();
  const query = usePastCoupons(status);
  const activeQuery = useActiveCoupons();
  const hasActiveCoupons = activeQuery.data?.some((coupon) => getCouponStatus(coupon, now) === 'active');
  // A coupon that expired since the last fetch is still in the active list, possibly for days when offline.
  const newlyExpiredCoupons = (activeQuery.data ?? [])
    .filter((coupon) => getCouponStatus(coupon, now) === status)
    .filter((coupon) => !query.data?.some(({ id }) => id === coupon.id))
    .reverse();
  const data = newlyExpiredCoupons.length > 0 ? [...newlyExpiredCoupons, ...(query.data ?? [])] : query.data;
  return (
    <QueryBoundary
      query={{ ...query, data, dataUpdatedAt: query.dataUpdatedAt || activeQuery.dataUpdatedAt }}
      skeleton={skeleton}
    >
      {(coupons) => (
        <CouponList
          coupons={coupons}
          now={now}
          query={query}
          empty={
            <EmptyState
              icon={EMPTY_ICONS[status]}
              title={t(`empty.${status}.title`)}
              message={t(`empty.${status}.message`)}
              action={
                hasActiveCoupons
                  ? { label: t('empty.showActive'), icon: 'ticket-confirmation', onPress: onShowActive }
                  : findOffersAction
              }
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
