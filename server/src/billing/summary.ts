import type { AppContext } from '../context.js';
import { createMoney } from '../money/currencies.js';
import { getRedemptionFee } from './fees.js';
import { getInvoiceCutoff } from './invoices.js';
import { findCard, listBalances } from './queries.js';
import type { Billing } from './schemas.js';
import { getStanding } from './standing.js';

export async function getBillingSummary(
  { pool, config, paymentProcessor }: AppContext,
  brandId: string,
  now: Date,
): Promise<Billing> {
  const [card, balances, standing] = await Promise.all([
    findCard(pool, brandId),
    listBalances(pool, brandId, getInvoiceCutoff(now)),
    getStanding(pool, brandId, now),
  ]);
  return {
    ...standing,
    plan: card ? 'paid' : 'free',
    acceptsCards: paymentProcessor !== null,
    card,
    paymentInstructions: config.PAYMENT_INSTRUCTIONS ?? null,
    operatorName: config.OPERATOR_NAME ?? null,
    operatorContact: config.OPERATOR_CONTACT ?? null,
    canInvoiceNow: balances.some(({ hasInvoiceableCharge }) => hasInvoiceableCharge),
    balances: balances.map(({ currency, chargeCount, unpaidMinor, invoicedMinor }) => {
      const billableMinor = card ? unpaidMinor : invoicedMinor;
      return {
        fee: getRedemptionFee(config.REDEMPTION_FEES, currency),
        billableRedemptionCount: chargeCount,
        accrued: createMoney(unpaidMinor - billableMinor, currency),
        billable: createMoney(billableMinor, currency),
      };
    }),
  };
}
