import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRound } from '../../hooks/useRound';
import { getErrorMessage, isApiError } from '../../services/api';
import type { Offer } from '../../services/offers';
import type { Outcome, Round } from '../../services/plays';
import { formatStyles } from '../../themes';
import { Sunburst } from '../result/Sunburst';
import { Badge, Banner, EmptyState, IconButton, Screen, Spinner } from '../ui';
import { Countdown } from './parts/Countdown';
import { PrizeHeading } from './parts/PrizeHeading';
import { Player } from './Player';

const UNFINISHED_LOSS_REASONS: Outcome['lossReason'][] = ['incomplete', 'target_missed', 'unsolved'];
// These formats have one object in the middle of the screen.
const STAGE_FORMATS: Offer['format'][] = ['fortune', 'reveal', 'tap', 'puzzle'];

interface MomentRoundProps {
  offer: Offer;
  round: Round;
  isPreview: boolean;
  onResult: (outcome: Outcome) => void;
}

/** A running game under its countdown. */
export function MomentRound({ offer: currentOffer, round, isPreview, onResult }: MomentRoundProps) {
  // A win refreshes the offer, and its lower stock would give the outcome away before the wheel stops.
  const [offer] = useState(currentOffer);
  const { t } = useTranslation(['moments', 'ui', 'common']);
  const navigation = useNavigation();
  const controls = useRound(round, offer.durationSec);
  const { outcome, error, hasTimedOut, showsResult } = controls;
  const { discardDialog } = useDiscardGuard(!isPreview, t('leave', { returnObjects: true }));
  const { color, shade, icon } = formatStyles[offer.format];

  const reportResult = useEffectEvent(() => {
    if (!outcome) return;
    const isLate = hasTimedOut && UNFINISHED_LOSS_REASONS.includes(outcome.lossReason);
    onResult(isLate ? { ...outcome, lossReason: 'deadline_passed' } : outcome);
  });
  useEffect(() => {
    if (showsResult) reportResult();
  }, [showsResult]);

  const backdrop = STAGE_FORMATS.includes(offer.format) ? (
    <Sunburst color={shade} centerPercent={53} />
  ) : undefined;
  const header = (
    <Countdown endsAt={round.endsAt} durationSec={offer.durationSec} onTimeout={controls.finishAtTimeout}>
      <IconButton
        icon="close"
        label={t('common:close')}
        onPress={outcome ? () => controls.finishRound({}) : navigation.goBack}
      />
      <Badge color={color} icon={icon} label={t(`ui:formats.${offer.format}`)} style={styles.badge} />
    </Countdown>
  );
  return (
    <Screen layout="fixed" header={header} backdrop={backdrop}>
      <PrizeHeading offer={offer} />
      {error && !isApiError(error, 'wrong_code') && (
        <Banner
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: controls.retrySubmission }}
        />
      )}
      {hasTimedOut ? (
        <EmptyState icon="timer-alert" color={color} title={t('timeUp')}>
          {controls.isSubmitting && <Spinner size="large" />}
        </EmptyState>
      ) : (
        <Player offer={offer} challenge={round.challenge} round={round} controls={controls} />
      )}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});
