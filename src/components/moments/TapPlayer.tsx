import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStyles } from '../../themes';
import { AppText, useAnnouncement } from '../ui';
import { OddsLine } from './parts/OddsLine';
import { Stage } from './parts/Stage';
import { TapTarget } from './parts/TapTarget';
import type { PlayerProps } from './types';

// The server takes a higher rate for a script. Several fingers can exceed it, so the request waits instead.
const MAX_TAPS_PER_SECOND = 20;

function getEncouragementKey(fraction: number) {
  if (fraction >= 1) return 'tap.reached';
  if (fraction >= 0.8) return 'tap.almost';
  return fraction >= 0.5 ? 'tap.halfway' : 'tap.begin';
}

export function TapPlayer({ offer, challenge: { tapTarget }, round, controls }: PlayerProps<'tap'>) {
  const { t } = useTranslation('moments');
  const [tapCount, setTapCount] = useState(Math.min(round.savedAnswers.tapCount ?? 0, tapTarget - 1));
  // Several taps can arrive between two renders.
  const latestTapCount = useRef(tapCount);
  const encouragement = t(getEncouragementKey(tapCount / tapTarget));
  useAnnouncement(encouragement);

  function addTaps(addedCount: number) {
    if (latestTapCount.current === tapTarget) return;
    const nextCount = Math.min(tapTarget, latestTapCount.current + addedCount);
    latestTapCount.current = nextCount;
    setTapCount(nextCount);
    controls.saveAnswers({ tapCount: nextCount });
    void impactAsync(nextCount === tapTarget ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light);
    if (nextCount === tapTarget)
      controls.finishRound({ tapCount: tapTarget }, tapTarget / MAX_TAPS_PER_SECOND);
  }

  return (
    <>
      <Stage>
        {(size) => <TapTarget size={size} tapCount={tapCount} tapTarget={tapTarget} onTaps={addTaps} />}
      </Stage>
      <AppText variant="heading" size={28} color={formatStyles.tap.color} align="center" shrinksToFit>
        {encouragement}
      </AppText>
      <OddsLine offer={offer} />
    </>
  );
}
