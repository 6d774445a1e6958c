import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useCounter } from '../../hooks/useCounter';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { usePermission } from '../../hooks/usePermission';
import type { Redemption } from '../../services/redemptions';
import { spacing } from '../../themes';
import type { StoreChoice } from '../stores/StoreSwitcher';
import { AppText, Button, Screen, Spinner } from '../ui';
import { CounterHeader, type CounterExit } from './CounterHeader';
import { CounterSheet } from './CounterSheet';
import { IdlePanel } from './IdlePanel';
import { FailureOverlay, RedeemedOverlay } from './OutcomeOverlay';
import { TypedEntry } from './TypedEntry';
import { UndoDialog } from './UndoDialog';
import { ValidCoupon } from './ValidCoupon';
import { Viewfinder } from './Viewfinder';

export function Counter(props: StoreChoice & { exit: CounterExit }) {
  const { t } = useTranslation('counter');
  const { state, handleScan, lookUpCode, confirmRedemption, resetCounter, ...progress } = useCounter(
    props.store.id,
  );
  const permission = usePermission(useDevice().camera);
  const { status: permissionStatus, request: requestPermission } = permission;
  const isCompact = useIsCompactHeight();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Null unless the cashier types. It is kept until the outcome closes: a running camera would find the same coupon.
  const [typedCode, setTypedCode] = useState<string | null>(null);
  const [undoTarget, setUndoTarget] = useState<Redemption | null>(null);
  const isCameraDenied = permissionStatus === 'denied' || permissionStatus === 'blocked';
  const isTyping = typedCode !== null || isCameraDenied;
  const isCameraOn = permissionStatus === 'granted' && isFocused && !isTyping && !undoTarget;
  const hasOutcome = state.step === 'redeemed' || state.step === 'failed';

  useEffect(() => {
    if (permissionStatus === 'undetermined') void requestPermission();
  }, [permissionStatus, requestPermission]);

  const closeCoupon = useCallback(() => {
    setTypedCode(null);
    resetCounter();
  }, [resetCounter]);

  // Without this, the back button would close the app for staff. The outcome overlay has its own handler.
  const isCancellable = state.step === 'valid' || (state.step === 'idle' && typedCode !== null);
  const cancelUnlessConfirming = () => {
    if (!progress.isConfirming) closeCoupon();
  };
  useHardwareBack(isCancellable ? cancelUnlessConfirming : undefined);

  const torch = isCameraOn ? { isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn) } : undefined;
  return (
    <View style={styles.fill}>
      <View aria-hidden={hasOutcome} style={styles.fill}>
        <Screen
          layout="list"
          header={<CounterHeader {...props} torch={torch} isStoreLocked={state.step !== 'idle'} />}
        >
          {isTyping && state.step === 'idle' ? (
            <TypedEntry
              code={typedCode ?? ''}
              cameraPermission={permission}
              onChangeCode={setTypedCode}
              onSubmit={(code) => void lookUpCode(code)}
              onUseCamera={() => setTypedCode(null)}
            />
          ) : (
            <Viewfinder isCameraOn={isCameraOn} isTorchOn={isTorchOn} onScan={handleScan} />
          )}
          {!isTyping && state.step === 'idle' && (
            <Button
              variant="ghost"
              size="small"
              icon="dialpad"
              label={t('typeInstead')}
              onPress={() => setTypedCode('')}
            />
          )}
          {state.step === 'idle' && (isCameraDenied ? !typedCode : !isTyping) && (
            <CounterSheet>
              <IdlePanel
                storeId={props.store.id}
                isTitleHidden={isCompact && isCameraDenied}
                onUndo={setUndoTarget}
              />
            </CounterSheet>
          )}
          {state.step === 'checking' && (
            <CounterSheet>
              <View accessible role="progressbar" aria-label={t('checking')} style={styles.checking}>
                <Spinner />
                <AppText variant="heading">{t('checking')}</AppText>
              </View>
            </CounterSheet>
          )}
          {state.step === 'valid' && (
            <CounterSheet>
              <ValidCoupon
                {...progress}
                coupon={state.coupon}
                confirmError={state.confirmError}
                onConfirm={() => void confirmRedemption()}
                onCancel={closeCoupon}
              />
            </CounterSheet>
          )}
        </Screen>
      </View>
      {state.step === 'redeemed' && <RedeemedOverlay redemption={state.redemption} onClose={closeCoupon} />}
      {state.step === 'failed' && (
        <FailureOverlay
          error={state.error}
          onRetry={() => void lookUpCode(state.code)}
          onCorrect={isTyping ? resetCounter : undefined}
          onClose={closeCoupon}
        />
      )}
      {undoTarget && <UndoDialog redemption={undoTarget} onClose={() => setUndoTarget(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  checking: { height: 200, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
