import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { categoryStyles, formatStyles, spacing, type CategoryName, type FormatName } from '../../themes';
import { getRewardSubject, type Reward } from '../../utils/rewards';
import { RewardValue } from '../rewards/RewardValue';
import { AppText, Badge, Icon, MediaImage, Shape } from '../ui';

const DIAGONAL_WIDTH = 62;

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
  const { color, shade, icon } = formatStyles[format];
  return (
    <View style={[styles.hero, { backgroundColor: shade }]}>
      <View style={styles.picture}>
        <View style={styles.icon}>
          <Icon name={categoryStyles[category].icon} size={Math.min(104, width * 0.25)} />
        </View>
        {mediaUrl && !mediaUrl.endsWith('.mp4') ? <MediaImage url={mediaUrl} size="list" /> : null}
      </View>
      <Shape kind="wedge" fill={color} edgeSize={DIAGONAL_WIDTH} style={[styles.band, { end: '31%' }]} />
      <Shape kind="wedge" fill="paper" edgeSize={DIAGONAL_WIDTH} style={[styles.band, { end: '32.5%' }]} />
      <Shape kind="wedge" fill={color} edgeSize={DIAGONAL_WIDTH} style={[styles.band, { end: '35%' }]} />
      <View style={styles.details}>
        <Badge
          isInverted
          color={color}
          icon={icon}
          label={t('formatAndDuration', { format: t(`ui:formats.${format}`), seconds: durationSec })}
        />
        <RewardValue reward={reward} color="textOnAccent" size={60} maxWidth={width * 0.41} />
        <AppText variant="heading" size={23} color="textOnAccent" numberOfLines={2} style={styles.subject}>
          {getRewardSubject(reward)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
  picture: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    width: '56%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  icon: { marginEnd: spacing.lg, transform: [{ rotate: '9deg' }] },
  band: { position: 'absolute', top: 0, bottom: 0, start: 0 },
  details: {
    width: '60%',
    minHeight: 138,
    justifyContent: 'space-between',
    paddingStart: spacing.lg,
    paddingVertical: spacing.md,
  },
  subject: { marginEnd: 30 },
});
