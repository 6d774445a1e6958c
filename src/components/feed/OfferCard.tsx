import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatStyles, spacing } from '../../themes';
import { formatRelativeTime } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';
import { getRewardSummary } from '../../utils/rewards';
import { AppText, BrandLogo, Icon, Numeral, ProgressBar, Shape, Touchable } from '../ui';
import { OfferHero, type OfferHeroProps } from './OfferHero';

interface OfferCardProps extends OfferHeroProps {
  brandName: string;
  logoUrl?: string | null;
  stockLeft: number;
  stockTotal: number;
  isVisited?: boolean;
  distanceMeters?: number | null;
  /** When a buyer who has played may play again. */
  nextPlayAt?: string | null;
  onPress?: () => void;
}

export function OfferCard({
  brandName,
  logoUrl,
  stockLeft,
  stockTotal,
  isVisited,
  distanceMeters,
  nextPlayAt,
  onPress,
  ...hero
}: OfferCardProps) {
  const { t } = useTranslation(['feed', 'ui', 'common']);
  const { color } = formatStyles[hero.format];
  const cooldownText = nextPlayAt ? t('playAgain', { time: formatRelativeTime(nextPlayAt) }) : undefined;
  const caption = [
    isVisited ? t('visited') : t(`common:categories.${hero.category}`),
    typeof distanceMeters === 'number' && formatDistance(distanceMeters),
  ]
    .filter(Boolean)
    .join(' · ');

  const card = (
    <>
      <OfferHero {...hero} />
      {cooldownText !== undefined && (
        <Shape kind="wedge" edgeSize={0} fill="surfaceRaised" style={styles.cooldown}>
          <Icon name="timer-sand" size={16} color="warning" />
          <AppText variant="label" size={14} color="warning" style={styles.fill}>
            {cooldownText}
          </AppText>
        </Shape>
      )}
      <Shape kind="cut" style={styles.footer}>
        <BrandLogo name={brandName} logoUrl={logoUrl} />
        <View style={styles.fill}>
          <AppText variant="heading" numberOfLines={1}>
            {brandName}
          </AppText>
          <AppText variant="label" color="textMuted" numberOfLines={1}>
            {caption}
          </AppText>
        </View>
        <View style={styles.stock}>
          <View style={styles.stockCount}>
            <Numeral value={stockLeft} size={26} color={color} />
            <AppText variant="label" color="textMuted">
              {t('stockSuffix')}
            </AppText>
          </View>
          <ProgressBar value={stockLeft / stockTotal} color={color} />
        </View>
      </Shape>
    </>
  );
  if (!onPress) return <View>{card}</View>;

  const label = [
    brandName,
    getRewardSummary(hero.reward),
    t(`ui:formats.${hero.format}`),
    caption,
    t('stockLeft', { count: stockLeft }),
    cooldownText,
  ];
  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={() => onPress()} pressedScale={0.98}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cooldown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  footer: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: spacing.md,
    paddingEnd: spacing.screen,
    paddingVertical: spacing.sm,
  },
  stock: { minWidth: 68 },
  stockCount: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'flex-end', gap: spacing.xs },
});
