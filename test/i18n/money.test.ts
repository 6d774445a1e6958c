import { createMoney, CURRENCIES } from '../../server/src/money/currencies';
import { formatMoney as formatServerMoney } from '../../server/src/money/format';
import { LANGUAGES } from '../../src/i18n/languages';
import { formatMoney } from '../../src/utils/money';

test.each(LANGUAGES)('the server formats every currency as the app does in %s', (language) => {
  const amounts = CURRENCIES.flatMap((currency) =>
    [0, 5400, 123_456_789].map((amountMinor) => createMoney(amountMinor, currency)),
  );
  expect(amounts.map((money) => formatServerMoney(money, language))).toEqual(
    amounts.map((money) => formatMoney(money, { language })),
  );
});
