import { api } from './api';

const BATCH_DELAY_MS = 2000;
const MAX_BATCH_SIZE = 50;

/** Returns a function that reports seen campaigns in batches, each at most once a day. */
export function createViewReporter(): (campaignIds: string[]) => void {
  const reportedDays = new Map<string, string>();
  const queuedIds: string[] = [];

  function sendBatch() {
    const campaignIds = queuedIds.splice(0, MAX_BATCH_SIZE);
    if (queuedIds.length > 0) setTimeout(sendBatch, BATCH_DELAY_MS);
    // After a failure, the next impression of these campaigns is reported again.
    api
      .post('/campaign-views', { body: { campaignIds } })
      .catch(() => campaignIds.forEach((id) => reportedDays.delete(id)));
  }

  return (campaignIds) => {
    const today = new Date().toDateString();
    for (const id of campaignIds) {
      if (reportedDays.get(id) === today) continue;
      reportedDays.set(id, today);
      if (queuedIds.push(id) === 1) setTimeout(sendBatch, BATCH_DELAY_MS);
    }
  };
}
