import { useDevice } from '../../context/DeviceContext';
import type { Billing } from '../../services/billing';

/** Card entry needs a processor on the server and a tokenizer in the app. */
export function useCanEnterCard(billing: Billing): boolean {
  return useDevice().cardTokenizer !== null && billing.acceptsCards;
}
