import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { toast } from 'sonner-native';
import { useDevice } from '../context/DeviceContext';
import { refreshNotices, useNoticeSummary, type Notice } from '../services/notices';
import { useNotificationPermission, useNotificationSettings } from '../services/notificationSettings';
import { refreshCoupon, refreshWallet, useActiveCoupons } from '../services/wallet';
import { getNoticeTitle } from '../utils/notices';

const NOTICE_POLL_INTERVAL_MS = 30_000;

function usePushMessages(): void {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const isPermitted = useNotificationPermission().status === 'granted';

  useEffect(() => {
    if (!push || !isPermitted) return;
    push.register().catch((error: unknown) => console.warn('Registering for push messages failed.', error));
    return push.onMessage(({ couponId }) => {
      void refreshCoupon(queryClient, couponId);
      void refreshNotices(queryClient);
    });
  }, [push, isPermitted, queryClient]);
}

/**
 * Keeps the stored wallet complete without the Wallet tab. Every change that another person makes to the wallet
 * records a notice, so only the latest notice is polled.
 */
export function useWalletSync(): void {
  const queryClient = useQueryClient();
  const { settings } = useNotificationSettings();
  const latestNotice = useNoticeSummary(NOTICE_POLL_INTERVAL_MS).data?.latestNotice;
  const handledNoticeId = useRef<number>(undefined);
  useActiveCoupons();
  usePushMessages();

  const showAlert = useEffectEvent((notice: Notice) => {
    if (notice.kind === 'gift' ? settings.gifts : settings.redemptions) toast.success(getNoticeTitle(notice));
  });

  useEffect(() => {
    if (latestNotice === undefined) return;
    const previousNoticeId = handledNoticeId.current;
    handledNoticeId.current = latestNotice?.id ?? 0;
    if (!latestNotice || latestNotice.id <= (previousNoticeId ?? 0)) return;
    void refreshWallet(queryClient);
    // A notice from before the app started is counted on the bell instead.
    if (previousNoticeId === undefined) return;
    void refreshNotices(queryClient);
    showAlert(latestNotice);
  }, [latestNotice, queryClient]);
}
