import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { categoryStyles, formatStyles, spacing, type CategoryName, type FormatName } from '../../themes';
import { getRewardSubject, type Reward } from '../../utils/rewards';
import { RewardValue } from '../rewards/RewardValue';
import { AppText, Badge } from '../ui';
import { FormatBanner } from './FormatBanner';

export interface OfferHeroProps {
  format: FormatName;
  durationSec: number;
  reward: Reward;
  category: CategoryName;
  mediaUrl?: string | null;
}

/** The coloured upper part of an offer: format, reward and picture. */
export function OfferHero({ format, durationSec, reward, category, mediaUrl }: OfferHeroProps) {
  const { t } = useTranslation(['feed', 'ui']);
  const { width } = useWindowDimensions();
  const subjectSize = useIsNarrowWidth() ? 20 : 22;
  const { color, icon } = formatStyles[format];
  return (
    <FormatBanner
      format={format}
      icon={categoryStyles[category].icon}
      imageUrl={mediaUrl?.endsWith('.mp4') ? null : mediaUrl}
    >
      <View style={styles.details}>
        <Badge
          isInverted
          color={color}
          icon={icon}
          label={t('formatAndDuration', { format: t(`ui:formats.${format}`), seconds: durationSec })}
        />
        <RewardValue reward={reward} color="textOnAccent" size={60} maxWidth={width * 0.56 - 66} />
        <AppText
          variant="heading"
          size={subjectSize}
          color="textOnAccent"
          numberOfLines={2}
          style={styles.subject}
        >
          {getRewardSubject(reward)}
        </AppText>
      </View>
    </FormatBanner>
  );
}

const styles = StyleSheet.create({
  details: {
    width: '63%',
    minHeight: 138,
    justifyContent: 'space-between',
    paddingStart: spacing.lg,
    paddingVertical: spacing.md,
  },
  subject: { marginEnd: 43 },
});
