import type { CardTokenizer } from '../../src/device/cardTokenizer';

const NETWORKS_BY_FIRST_DIGIT: Record<string, string> = { 3: 'amex', 4: 'visa', 5: 'mastercard' };

/** Creates the tokens that server/test/support/fake-payment-processor.ts accepts. */
export const fakeCardTokenizer: CardTokenizer = {
  async createToken({ number, expiryMonth, expiryYear }) {
    const network = NETWORKS_BY_FIRST_DIGIT[number.charAt(0)] ?? 'card';
    return `fake_${network}_${number.slice(-4)}_${expiryMonth}_${expiryYear}`;
  },
};
