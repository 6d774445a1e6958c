import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Offer } from '../../../services/offers';
import { formatStyles, spacing } from '../../../themes';
import { getRewardSubject, getRewardValueText } from '../../../utils/rewards';
import { AppText } from '../../ui';

/** The brand, and what the buyer is playing for. */
export function PrizeHeading({ offer }: { offer: Offer }) {
  const { t } = useTranslation('moments');
  const size = useIsCompactHeight() ? 21 : 34;
  // Chinese word order puts the subject before the discount.
  const isSubjectFirst = useLanguage() === 'zh';
  const subject = getRewardSubject(offer.reward);
  const valueKey = offer.reward.type === 'freeItem' ? 'prizeValue' : 'prizeDiscount';
  const value = t(valueKey, { value: getRewardValueText(offer.reward) });
  const [highlight, rest] = offer.reward.type === 'perk' ? [subject, ''] : [value, subject];
  // Separate texts, so that each gets the font of its own script.
  const restText = rest !== '' && (
    <AppText variant="title" size={size} numberOfLines={1} style={styles.text}>
      {rest}
    </AppText>
  );
  return (
    <View>
      <AppText variant="label" color="textMuted" numberOfLines={1}>
        {offer.brand.name}
      </AppText>
      <View accessible role="heading" style={styles.prize}>
        {isSubjectFirst && restText}
        <AppText
          variant="title"
          size={size}
          color={formatStyles[offer.format].color}
          numberOfLines={2}
          style={styles.text}
        >
          {highlight}
        </AppText>
        {!isSubjectFirst && restText}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prize: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  text: { maxWidth: '100%' },
});
