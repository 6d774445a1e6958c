import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

const RESEND_DELAY_SEC = 30;

interface ResendButtonProps {
  /** When the latest code was requested, in epoch milliseconds. */
  sentAt: number;
  isLoading: boolean;
  onPress: () => void;
}

/** Counts down from the clock, because timers stop while the user is in the mail app. */
export function ResendButton({ sentAt, isLoading, onPress }: ResendButtonProps) {
  const { t } = useTranslation('onboarding');
  const [now, setNow] = useState(sentAt);
  const remainingSec = RESEND_DELAY_SEC - Math.max(0, Math.floor((now - sentAt) / 1000));
  const isWaiting = remainingSec > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, [isWaiting]);

  const label = isWaiting ? t('code.resendIn', { seconds: remainingSec }) : t('code.resend');
  return (
    <Button
      variant="ghost"
      size="small"
      icon="refresh"
      label={label}
      disabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
