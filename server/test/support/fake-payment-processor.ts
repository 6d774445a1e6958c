import { randomUUID } from 'node:crypto';
import type { PaymentProcessor } from '../../src/billing/processor.js';
import type { Money } from '../../src/money/currencies.js';

const TOKEN_PATTERN = /^fake_(?<network>[a-z]+)_(?<lastDigits>\d{4})_(?<month>\d{1,2})_(?<year>\d{4})$/;
/** A card with these last digits is declined when it is saved. */
const DECLINED_DIGITS = '0002';
/** A card with these last digits is saved, and every payment with it is declined. */
const FAILING_DIGITS = '0341';

/** An in-memory processor for tokens such as `fake_visa_4242_12_2030`. */
export function createFakePaymentProcessor() {
  const digitsByCustomerId = new Map<string, string>();
  const outcomesByKey = new Map<string, 'paid' | 'declined'>();
  const payments: { customerId: string; amount: Money }[] = [];

  const processor: PaymentProcessor = {
    async saveCard({ customerId, cardToken }) {
      const { network, lastDigits, month, year } = cardToken.match(TOKEN_PATTERN)?.groups ?? {};
      if (!network || !lastDigits || lastDigits === DECLINED_DIGITS) return null;
      const card = {
        customerId: customerId ?? randomUUID(),
        network,
        lastDigits,
        expiryMonth: Number(month),
        expiryYear: Number(year),
      };
      digitsByCustomerId.set(card.customerId, lastDigits);
      return card;
    },
    async chargeCard({ customerId, amount, idempotencyKey }) {
      const previousOutcome = outcomesByKey.get(idempotencyKey);
      if (previousOutcome) return previousOutcome;
      const outcome = digitsByCustomerId.get(customerId) === FAILING_DIGITS ? 'declined' : 'paid';
      outcomesByKey.set(idempotencyKey, outcome);
      if (outcome === 'paid') payments.push({ customerId, amount });
      return outcome;
    },
    async deleteCustomer(customerId) {
      digitsByCustomerId.delete(customerId);
    },
  };
  return { ...processor, payments, digitsByCustomerId };
}
