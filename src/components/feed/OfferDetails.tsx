import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isDrawOnlyFormat, type Offer } from '../../services/offers';
import { formatStyles, spacing } from '../../themes';
import { formatPeriod } from '../../utils/dates';
import { formatNumber, formatPercent } from '../../utils/numbers';
import { getRewardTerms } from '../../utils/rewards';
import { AppText, Button, InfoLine, ListRow, Metric, SectionLabel } from '../ui';
import { OfferCard } from './OfferCard';

const INITIAL_STORE_COUNT = 3;
const ADDED_STORE_COUNT = 20;

function StoreList({ stores }: Pick<Offer, 'stores'>) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const [shownCount, setShownCount] = useState(INITIAL_STORE_COUNT);
  const nextCount = Math.min(ADDED_STORE_COUNT, stores.length - shownCount);
  return (
    <>
      {stores.slice(0, shownCount).map(({ id, name, address }) => (
        <ListRow
          key={id}
          icon="storefront"
          title={name}
          subtitle={address}
          onPress={() => navigation.navigate('Store', { storeId: id })}
        />
      ))}
      {nextCount > 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('offer.moreStores', { count: nextCount })}
          onPress={() => setShownCount(shownCount + nextCount)}
        />
      )}
    </>
  );
}

/** Everything that a buyer may want to know before playing. */
export function OfferDetails({ offer }: { offer: Offer }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { id: campaignId, brand, format } = offer;
  return (
    <>
      <OfferCard
        {...offer}
        nextPlayAt={null}
        resumableUntil={null}
        brandName={brand.name}
        logoUrl={brand.logoUrl}
        category={brand.category}
      />
      <View style={styles.copy}>
        <AppText role="heading" variant="title" size={26}>
          {offer.title}
        </AppText>
        {offer.body !== '' && <AppText color="textMuted">{offer.body}</AppText>}
      </View>
      <View style={styles.metrics}>
        <Metric
          value={formatPercent(offer.winProbability * 100)}
          label={t(isDrawOnlyFormat(format) ? 'offer.odds' : 'offer.oddsAfterTask')}
          color={formatStyles[format].color}
          style={styles.outerMetric}
        />
        <Metric
          value={formatNumber(offer.stockLeft)}
          label={t('offer.stock', { count: offer.stockLeft, total: formatNumber(offer.stockTotal) })}
        />
        <Metric
          value={offer.durationSec}
          label={t('offer.seconds', { count: offer.durationSec })}
          color="secondary"
          style={styles.outerMetric}
        />
      </View>

      <SectionLabel title={t('offer.terms')} />
      {getRewardTerms(offer.reward).map((term) => (
        <InfoLine key={term} icon="file-document-outline" text={term} />
      ))}
      <InfoLine icon="clock-outline" text={t('offer.validDays', { count: offer.couponValidDays })} />
      <InfoLine icon="calendar-range" text={t('offer.dates', formatPeriod(offer.startAt, offer.endAt))} />
      <InfoLine icon="refresh" text={t('offer.cooldown')} />
      {offer.permitNumber ? (
        <InfoLine icon="certificate-outline" text={t('offer.permit', { number: offer.permitNumber })} />
      ) : null}

      <SectionLabel title={t('offer.stores')} />
      <StoreList stores={offer.stores} />

      <SectionLabel title={t('offer.rules')} />
      <AppText size={14} color="textMuted">
        {t('offer.rulesSummary', { brand: brand.name })}
      </AppText>
      <ListRow
        icon="gavel"
        title={t('offer.fullRules')}
        onPress={() => navigation.navigate('Legal', { document: 'rules' })}
      />
      <ListRow
        icon="flag-outline"
        color="textMuted"
        title={t('offer.report')}
        onPress={() =>
          navigation.navigate('ReportCampaign', { campaignId, brandId: brand.id, brandName: brand.name })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Only the stock's label has spaces to wrap at in every language.
  outerMetric: { flexShrink: 0, maxWidth: '40%' },
  copy: { gap: spacing.xs },
  metrics: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
});
