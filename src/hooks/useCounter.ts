import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useRef, useState } from 'react';
import {
  isRefusal,
  useCouponLookup,
  useRedeemCoupon,
  type CounterCoupon,
  type Redemption,
} from '../services/redemptions';

/** The camera reports a code on every frame. It counts as a new scan after being out of view for this long. */
const RESCAN_GAP_MS = 2000;

interface ValidState {
  step: 'valid';
  code: string;
  coupon: CounterCoupon;
  /** One key for every attempt to confirm this lookup. */
  idempotencyKey: string;
  /** The last attempt got no answer, so its outcome is unknown. */
  confirmError?: unknown;
}

type CounterState =
  | { step: 'idle' | 'checking' }
  | ValidState
  | { step: 'redeemed'; redemption: Redemption }
  | { step: 'failed'; code: string; error: unknown };

/** The steps from a scanned or typed code to its outcome, at one store. */
export function useCounter(storeId: string) {
  const [state, setState] = useState<CounterState>({ step: 'idle' });
  const lookup = useCouponLookup(storeId);
  const redeem = useRedeemCoupon(storeId);
  // Refs, because several camera frames arrive before the next render.
  const lastScan = useRef({ text: '', seenAt: 0 });
  const isBusy = useRef(false);

  const showState = useCallback((nextState: CounterState) => {
    isBusy.current = nextState.step === 'checking' || nextState.step === 'valid';
    if (nextState.step === 'redeemed') void notificationAsync(NotificationFeedbackType.Success);
    if (nextState.step === 'failed') void notificationAsync(NotificationFeedbackType.Error);
    setState(nextState);
  }, []);
  const resetCounter = useCallback(() => showState({ step: 'idle' }), [showState]);

  async function lookUpCode(code: string): Promise<void> {
    showState({ step: 'checking' });
    try {
      const coupon = await lookup.mutateAsync(code);
      showState({ step: 'valid', code, coupon, idempotencyKey: randomUUID() });
    } catch (error) {
      showState({ step: 'failed', code, error });
    }
  }

  function handleScan(text: string): void {
    const now = Date.now();
    const isSameText = text === lastScan.current.text;
    const isRepeat = isSameText && (state.step !== 'idle' || now - lastScan.current.seenAt < RESCAN_GAP_MS);
    // Another code must not replace the coupon that the cashier is about to confirm.
    if (isBusy.current && !isSameText) return;
    lastScan.current = { text, seenAt: now };
    if (!isBusy.current && !isRepeat) void lookUpCode(text);
  }

  async function confirmRedemption(): Promise<void> {
    if (state.step !== 'valid') return;
    const { code, idempotencyKey } = state;
    try {
      const redemption = await redeem.mutateAsync({ code, idempotencyKey });
      // A replayed redemption may have been undone since; the coupon is then unused and needs a new key.
      if (redemption.undoneAt) await lookUpCode(code);
      else showState({ step: 'redeemed', redemption });
    } catch (error) {
      showState(isRefusal(error) ? { step: 'failed', code, error } : { ...state, confirmError: error });
    }
  }

  return {
    state,
    isConfirming: redeem.isPending,
    isRetrying: redeem.isPending && redeem.failureCount > 0,
    handleScan,
    lookUpCode,
    confirmRedemption,
    resetCounter,
  };
}
