import { Text, useWindowDimensions, View } from 'react-native';
import type { Offer } from '../../../services/offers';
import { formatStyles } from '../../../themes';
import { getRewardSubject, getRewardValueText } from '../../../utils/rewards';
import { AppText } from '../../ui';

/** The brand, and what the buyer is playing for. */
export function PrizeHeading({ offer }: { offer: Offer }) {
  const isCompact = useWindowDimensions().height < 700;
  const subject = getRewardSubject(offer.reward);
  const [highlight, rest] =
    offer.reward.type === 'perk' ? [subject, ''] : [getRewardValueText(offer.reward), subject];
  return (
    <View>
      <AppText variant="label" color="textMuted" numberOfLines={1}>
        {offer.brand.name}
      </AppText>
      <AppText role="heading" variant="title" size={isCompact ? 21 : 32} numberOfLines={2}>
        <Text style={{ color: formatStyles[offer.format].color }}>{highlight}</Text> {rest}
      </AppText>
    </View>
  );
}
