import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatStyles, spacing } from '../../themes';
import { AppText, EnterView, Shape, useAnnouncement, useTiltStyle } from '../ui';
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
  const tiltStyle = useTiltStyle(-3);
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
      <EnterView key={encouragement}>
        <Shape fill="paper" shadow={formatStyles.tap.shade} style={[styles.encouragement, tiltStyle]}>
          <AppText variant="title" size={24} color="textOnAccent" align="center">
            {encouragement}
          </AppText>
        </Shape>
      </EnterView>
      <OddsLine offer={offer} />
    </>
  );
}

const styles = StyleSheet.create({
  encouragement: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
});
