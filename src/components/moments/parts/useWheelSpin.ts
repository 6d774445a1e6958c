import { selectionAsync } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Outcome } from '../../../services/plays';
import { getLandingRotation, type Wedge } from '../../../utils/wheel';

const INITIAL_ROTATION = -12;
const TURN_MS = 520;
const LANDING_TURN_COUNT = 2;
const LANDING_MS = 3400;
const RESULT_PAUSE_MS = 700;
const HAPTIC_STEP_ANGLE = 45;

interface WheelSpinOptions {
  wedges: Wedge[];
  isWaiting: boolean;
  outcome: Outcome | undefined;
  onRest: () => void;
}

/** Returns the wheel's rotation, which turns while the outcome is requested and then lands on it. */
export function useWheelSpin({ wedges, isWaiting, outcome, onRest }: WheelSpinOptions) {
  const isMotionReduced = useReducedMotion();
  const rotation = useSharedValue(INITIAL_ROTATION);

  useEffect(() => {
    if (!isWaiting) return undefined;
    rotation.set(
      withRepeat(withTiming(rotation.get() + 360, { duration: TURN_MS, easing: Easing.linear }), -1),
    );
    // Without an outcome the wheel stops on the line between two wedges, which is neither a win nor a loss.
    return () => rotation.set(withTiming(Math.ceil(rotation.get() / 360) * 360, { duration: TURN_MS }));
  }, [isWaiting, rotation]);

  const reportRest = useEffectEvent(onRest);
  useEffect(() => {
    if (!outcome) return undefined;
    // A loss for another reason than the draw, such as the last coupon going first, is not the wheel's to show.
    const isDraw = outcome.result === 'won' || outcome.lossReason === 'draw_lost';
    const landingRotation = isDraw
      ? getLandingRotation(wedges, outcome.result === 'won', Math.random())
      : null;
    if (landingRotation === null) return reportRest();

    const turnCount = Math.ceil((rotation.get() - landingRotation) / 360) + LANDING_TURN_COUNT;
    rotation.set(
      withTiming(turnCount * 360 + landingRotation, {
        duration: LANDING_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
    const timer = setTimeout(() => reportRest(), (isMotionReduced ? 0 : LANDING_MS) + RESULT_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [outcome, wedges, rotation, isMotionReduced]);

  useAnimatedReaction(
    () => Math.floor(rotation.get() / HAPTIC_STEP_ANGLE),
    (step, previousStep) => {
      if (previousStep !== null && step !== previousStep) scheduleOnRN(selectionAsync);
    },
  );

  return rotation;
}
