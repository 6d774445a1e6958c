import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { useNow } from '../../hooks/useNow';
import { formatStyles, spacing } from '../../themes';
import { getAvailability } from '../../utils/availability';
import { formatRelativeTime } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';
import { getRewardSummary } from '../../utils/rewards';
import { AppText, BrandLogo, Numeral, ProgressBar, Shape, Touchable } from '../ui';
import { OfferHero, type OfferHeroProps } from './OfferHero';
import { PlayStatusStrip } from './PlayStatusStrip';

const STATUS_REFRESH_MS = 30_000;

interface OfferCardProps extends OfferHeroProps {
  brandName: string;
  logoUrl?: string | null;
  stockLeft: number;
  stockTotal: number;
  isVisited?: boolean;
  distanceMeters?: number | null;
  /** When a buyer who has played may play again. */
  nextPlayAt?: string | null;
  resumableUntil?: string | null;
  isOpenNow?: boolean | null;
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
  resumableUntil,
  isOpenNow,
  onPress,
  ...hero
}: OfferCardProps) {
  const { t } = useTranslation(['feed', 'ui', 'common']);
  const { color } = formatStyles[hero.format];
  const now = useNow(STATUS_REFRESH_MS);
  const availability = getAvailability({ nextPlayAt, resumableUntil }, now);
  const statusText =
    availability.state === 'cooldown'
      ? t('playAgain', { time: formatRelativeTime(availability.nextPlayAt) })
      : availability.state === 'resumable' && t('inProgress');
  const storeText = isOpenNow ? t('openNow') : t(`common:categories.${hero.category}`);
  const captionParts = [
    isVisited ? t('visited') : storeText,
    typeof distanceMeters === 'number' && formatDistance(distanceMeters),
  ].filter(Boolean);
  // A narrow card would wrap the caption after its dot.
  const captionSeparator = useIsNarrowWidth() ? '\n' : ' · ';

  const card = (
    <>
      <OfferHero {...hero} />
      {statusText && <PlayStatusStrip text={statusText} />}
      <Shape kind="cut" style={styles.footer}>
        <BrandLogo name={brandName} logoUrl={logoUrl} />
        <View style={styles.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {brandName}
          </AppText>
          <AppText variant="label" color="textMuted" numberOfLines={3}>
            {captionParts.join(captionSeparator)}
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
    captionParts.join(' · '),
    t('stockLeft', { count: stockLeft }),
    statusText,
  ];
  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={() => onPress()} pressedScale={0.98}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: spacing.md,
    paddingEnd: spacing.screen,
    paddingVertical: spacing.sm,
  },
  stock: { minWidth: 68, gap: 3 },
  stockCount: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'flex-end', gap: spacing.xs },
});
