import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { spacing } from '../../themes';
import { formatMoney } from '../../utils/money';
import { AppText, EnterView, InfoLine, Numeral, Panel } from '../ui';

function CountLine({ count, text }: { count: number; text: string }) {
  return (
    <View accessible style={styles.countLine}>
      <View style={styles.countText}>
        <InfoLine icon="ticket-confirmation" color="error" text={text} />
      </View>
      <Numeral value={count} size={40} color="error" />
    </View>
  );
}

export function DeletionSummary({
  preview: { activeCouponCount, brand },
}: {
  preview: Schemas['DeletionPreview'];
}) {
  const { t } = useTranslation('profile');
  return (
    <EnterView style={styles.stack}>
      {brand && brand.unpaidTotals.length > 0 && (
        <Panel accent="warning" fill="surfaceRaised">
          <AppText role="heading" variant="heading" color="warning">
            {t('deletion.blockedTitle')}
          </AppText>
          <AppText variant="title" size={34}>
            {brand.unpaidTotals.map((total) => formatMoney(total)).join(' + ')}
          </AppText>
          <AppText>{t('deletion.blockedMessage', { brand: brand.name })}</AppText>
        </Panel>
      )}
      <Panel accent="error" style={styles.stack}>
        <AppText role="heading" variant="heading">
          {t('deletion.removedTitle')}
        </AppText>
        {activeCouponCount > 0 && <CountLine count={activeCouponCount} text={t('deletion.ownCoupons')} />}
        <InfoLine icon="account-remove" color="error" text={t('deletion.removed')} />
        {brand && (
          <InfoLine icon="store-remove" color="error" text={t('deletion.brand', { brand: brand.name })} />
        )}
        {brand && brand.customerCouponCount > 0 && (
          <CountLine count={brand.customerCouponCount} text={t('deletion.customerCoupons')} />
        )}
      </Panel>
      <Panel accent="success" style={styles.stack}>
        <AppText role="heading" variant="heading">
          {t('deletion.keptTitle')}
        </AppText>
        <InfoLine icon="gift" color="success" text={t('deletion.keptGifts')} />
        <InfoLine icon="chart-bar" color="success" text={t('deletion.keptCounts')} />
      </Panel>
    </EnterView>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  countLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  countText: { flex: 1 },
});
