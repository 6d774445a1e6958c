import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useTimeout } from '../../hooks/useTimeout';
import type { Offer } from '../../services/offers';
import type { Outcome } from '../../services/plays';
import { formatStyles, spacing } from '../../themes';
import { FOIL_COLUMN_COUNT, FOIL_ROW_COUNT } from '../../utils/foil';
import { getRewardSubject, type Reward } from '../../utils/rewards';
import { RewardValue } from '../rewards/RewardValue';
import { AppText, BrandLogo, Button, Icon, Shape, Spinner, useTiltStyle } from '../ui';
import { Foil } from './parts/Foil';
import { OddsLine } from './parts/OddsLine';
import { Stage } from './parts/Stage';
import type { PlayerProps } from './types';

const FOIL_ASPECT_RATIO = FOIL_COLUMN_COUNT / FOIL_ROW_COUNT;
const RESULT_PAUSE_MS = 1100;
const CARD_PADDING = spacing.lg;

function HiddenFace({ outcome, reward, width }: { outcome: Outcome; reward: Reward; width: number }) {
  const { t } = useTranslation('moments');
  const isWon = outcome.result === 'won';
  return (
    <>
      {isWon ? (
        <RewardValue
          reward={reward}
          color={formatStyles.fortune.color}
          size={width * 0.36}
          maxWidth={width * 0.9}
        />
      ) : (
        <Icon name="refresh" size={width * 0.3} color="outline" />
      )}
      <AppText variant="heading" size={width * 0.09} align="center" numberOfLines={2}>
        {isWon ? getRewardSubject(reward) : t('result.lost')}
      </AppText>
    </>
  );
}

function CardHeader({ brand, width }: { brand: Offer['brand']; width: number }) {
  return (
    <View aria-hidden style={[styles.header, { width }]}>
      <BrandLogo name={brand.name} logoUrl={brand.logoUrl} size={48} />
      <AppText variant="title" size={28} numberOfLines={1} allowFontScaling={false} style={styles.brandName}>
        {brand.name}
      </AppText>
      <Icon name="creation" size={40} color={formatStyles.fortune.color} />
    </View>
  );
}

export function RevealPlayer({ offer, controls }: PlayerProps<'reveal'>) {
  const { t } = useTranslation('moments');
  const { colors } = useTheme();
  const { outcome, requestOutcome } = controls;
  const tiltStyle = useTiltStyle(-2);
  const hasHeader = !useIsCompactHeight();
  const [isCleared, setIsCleared] = useState(false);
  useTimeout(() => controls.finishRound({}), isCleared && outcome ? RESULT_PAUSE_MS : null);

  function clearFoil() {
    requestOutcome();
    setIsCleared(true);
  }

  return (
    <>
      <Stage aspectRatio={hasHeader ? 0.86 : 1.1}>
        {(width) => {
          const foilWidth = width - 2 * CARD_PADDING - spacing.md;
          return (
            <Shape
              kind="cut"
              fill={formatStyles.reveal.shade}
              shadow="secondary"
              shadowOffset={7}
              style={[styles.card, tiltStyle]}
            >
              {hasHeader && <CardHeader brand={offer.brand} width={foilWidth} />}
              <View
                aria-hidden={!isCleared}
                style={[
                  styles.face,
                  {
                    width: foilWidth,
                    height: foilWidth / FOIL_ASPECT_RATIO,
                    backgroundColor: colors.background,
                  },
                ]}
              >
                {outcome && <HiddenFace outcome={outcome} reward={offer.reward} width={foilWidth} />}
                {controls.isSubmitting && (
                  <View>
                    <Spinner size="large" />
                  </View>
                )}
                <Foil
                  width={foilWidth}
                  isCleared={isCleared}
                  onScratchStart={requestOutcome}
                  onClear={clearFoil}
                />
              </View>
            </Shape>
          );
        }}
      </Stage>
      <OddsLine offer={offer} />
      <Button
        variant="secondary"
        icon="creation"
        label={t('reveal.revealAll')}
        disabled={isCleared}
        onPress={clearFoil}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  brandName: { flex: 1 },
  face: { alignItems: 'center', justifyContent: 'center' },
});
