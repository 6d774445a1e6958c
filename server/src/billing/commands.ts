import type { OperatorCommand } from '../commands/operator-command.js';
import { quoteText } from '../commands/quote-text.js';
import { SetupError } from '../config.js';
import { formatMoney } from '../money/format.js';
import { listUnpaidInvoices, markInvoicePaid } from './invoice-queries.js';
import { createInvoice } from './invoices.js';

export const billingCommands: OperatorCommand[] = [
  {
    name: 'list-unpaid-invoices',
    parameterNames: [],
    summary: 'List the unpaid invoices of all brands',
    async run({ pool }) {
      const lines = (await listUnpaidInvoices(pool, null)).map((row) =>
        [
          row.number,
          row.month.slice(0, 7),
          formatMoney(createInvoice(row).total, 'en'),
          quoteText(row.brandName),
        ].join('  '),
      );
      return lines.join('\n') || 'No invoice is unpaid.';
    },
  },
  {
    name: 'mark-invoice-paid',
    parameterNames: ['INVOICE_NUMBER'],
    summary: 'Record a payment that arrived outside the app',
    async run({ pool, clock }, [argument = '']) {
      const isMarked =
        /^\d{1,15}$/.test(argument) && (await markInvoicePaid(pool, Number(argument), clock.getNow()));
      if (!isMarked) throw new SetupError(`No unpaid invoice has the number "${argument}".`);
      return `Invoice ${argument} is paid.`;
    },
  },
];
