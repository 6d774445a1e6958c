import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../themes';
import { Numeral, ProgressBar, useAnnouncement } from '../../ui';

const TICK_MS = 200;
const WARNING_SEC = 10;

interface CountdownProps {
  endsAt: number;
  durationSec: number;
  onTimeout: () => void;
  /** The start of the row that the digits end. */
  children: ReactNode;
}

/** Reads the clock on every tick, so the time is right after the app was in the background. */
export function Countdown({ endsAt, durationSec, onTimeout, children }: CountdownProps) {
  const { t } = useTranslation('moments');
  const remainingMs = Math.max(0, endsAt - useNow(TICK_MS));
  const seconds = Math.ceil(remainingMs / 1000);
  const isEnding = seconds <= WARNING_SEC;
  const color = isEnding ? 'error' : 'primary';
  const hasTimedOut = remainingMs === 0;
  const reportTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (hasTimedOut) reportTimeout();
  }, [hasTimedOut]);
  useAnnouncement(seconds === WARNING_SEC ? t('secondsLeft', { seconds }) : undefined);

  return (
    <View style={styles.countdown}>
      <View style={styles.row}>
        {children}
        <View accessible role="timer" aria-label={t('secondsLeft', { seconds })} style={styles.digits}>
          <Numeral
            value={`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
            size={42}
            color={color}
          />
        </View>
      </View>
      <ProgressBar value={remainingMs / (durationSec * 1000)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  digits: { minWidth: 72, alignItems: 'flex-end' },
});
