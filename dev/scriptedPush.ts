import type { PushGateway } from '../src/device/notificationTypes';
import { api } from '../src/services/api';

const MESSAGE_DELAYS_MS = [5000, 20_000];

/** After each delay, emits the message that a vendor would have sent for the account's latest notice. */
export const scriptedPush: PushGateway = {
  register: async () => 'dev-push-token',
  onMessage(listener) {
    async function emitMessage() {
      const [notice] = (await api.get('/notices', { query: { limit: 1 } })).items;
      if (notice) listener({ couponId: notice.couponId });
    }
    const timers = MESSAGE_DELAYS_MS.map((delayMs) =>
      setTimeout(() => {
        emitMessage().catch((error: unknown) => console.warn('The scripted push message failed.', error));
      }, delayMs),
    );
    return () => timers.forEach(clearTimeout);
  },
};
