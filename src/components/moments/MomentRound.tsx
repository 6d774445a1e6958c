import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRound } from '../../hooks/useRound';
import { getErrorMessage, isApiError } from '../../services/api';
import type { Offer } from '../../services/offers';
import type { Outcome, Round } from '../../services/plays';
import { formatStyles } from '../../themes';
import { Badge, Banner, IconButton, Screen, Spinner } from '../ui';
import { Countdown } from './parts/Countdown';
import { PrizeHeading } from './parts/PrizeHeading';
import { Player } from './Player';

const UNFINISHED_LOSS_REASONS: Outcome['lossReason'][] = ['incomplete', 'target_missed', 'unsolved'];

interface MomentRoundProps {
  offer: Offer;
  round: Round;
  isPreview: boolean;
  onResult: (outcome: Outcome) => void;
}

/** A running game under its countdown. */
export function MomentRound({ offer, round, isPreview, onResult }: MomentRoundProps) {
  const { t } = useTranslation(['moments', 'ui', 'common']);
  const navigation = useNavigation();
  const controls = useRound(round, offer.durationSec);
  const { outcome, error, hasTimedOut, showsResult } = controls;
  const { discardDialog } = useDiscardGuard(!isPreview, t('leave', { returnObjects: true }));
  const { color, icon } = formatStyles[offer.format];

  const reportResult = useEffectEvent(() => {
    if (!outcome) return;
    const isLate = hasTimedOut && UNFINISHED_LOSS_REASONS.includes(outcome.lossReason);
    onResult(isLate ? { ...outcome, lossReason: 'deadline_passed' } : outcome);
  });
  useEffect(() => {
    if (showsResult) reportResult();
  }, [showsResult]);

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
    <Screen layout="fixed" header={header}>
      <PrizeHeading offer={offer} />
      {error && !isApiError(error, 'wrong_code') && (
        <Banner
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: controls.retrySubmission }}
        />
      )}
      {hasTimedOut ? (
        <View style={styles.waiting}>{controls.isSubmitting && <Spinner size="large" />}</View>
      ) : (
        <Player offer={offer} challenge={round.challenge} round={round} controls={controls} />
      )}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', marginStart: 24 },
  waiting: { flex: 1, justifyContent: 'center' },
});
