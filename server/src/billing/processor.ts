import { ApiError } from '../http/api-error.js';
import type { Money } from '../money/currencies.js';

export interface SavedCard {
  customerId: string;
  network: string;
  lastDigits: string;
  expiryMonth: number;
  expiryYear: number;
}

/** A payment vendor. A method rejects only when the outcome is unknown, such as after a timeout. */
export interface PaymentProcessor {
  /** Makes the tokenized card the only card of the customer, who is created if null. Returns null on a decline. */
  saveCard(request: { customerId: string | null; cardToken: string }): Promise<SavedCard | null>;
  /** A repeated `idempotencyKey` must return the first outcome without charging again. */
  chargeCard(request: {
    customerId: string;
    amount: Money;
    idempotencyKey: string;
  }): Promise<'paid' | 'declined'>;
  deleteCustomer(customerId: string): Promise<void>;
}

export function requireProcessor(processor: PaymentProcessor | null): PaymentProcessor {
  if (!processor) throw new ApiError('card_payments_disabled', 'This server has no payment processor.');
  return processor;
}

/** The vendor's message is dropped, because it can quote a token. */
export function throwProcessorUnavailable(error: Error): never {
  throw new ApiError(
    'processor_unavailable',
    `The payment processor failed with ${error.name}. Retry the request.`,
  );
}
