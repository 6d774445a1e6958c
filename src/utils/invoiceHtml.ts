import escapeHtml from 'escape-html';
import { getLanguage, i18n } from '../i18n';
import type { Billing, InvoiceDetail } from '../services/billing';
import { formatDatePattern, formatMonth } from './dates';
import { createHtmlDocument } from './html';
import { formatMoney } from './money';
import { formatNumber } from './numbers';

/** The root font size is relative to the page width, because iOS and Android print CSS pixels at different sizes. */
const STYLE = `
  @page { size: A4; margin: 14mm 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  html { font-size: 1.8vw; }
  body { padding: 2rem 4rem; background: #fff; color: #04101f; font-family: system-ui, sans-serif; line-height: 1.45; }
  header { padding-bottom: 1rem; border-bottom: 0.4rem solid #ffd426; }
  h1 { font-size: 2.2rem; }
  dl { display: grid; grid-template-columns: 1fr 1fr; gap: 1rem; margin: 2rem 0; }
  dt, th, small { color: #3d4b63; font-size: 0.85rem; }
  dd { font-weight: 700; white-space: pre-line; }
  table { width: 100%; margin-bottom: 2rem; border-collapse: collapse; font-size: 1rem; }
  tr { break-inside: avoid; }
  th, td { padding: 0.6rem 0.4rem; border-bottom: 1px solid #c9d2e0; text-align: start; }
  td { overflow-wrap: anywhere; }
  th:nth-child(n + 3), td:nth-child(n + 3) { text-align: end; white-space: nowrap; }
  .total { font-size: 1.2rem; font-weight: 800; }`;

/** Each text is isolated, so that a name in another script does not reorder its neighbours. */
function createElements(tag: string, texts: string[]): string {
  return texts.map((text) => `<${tag}><bdi>${escapeHtml(text)}</bdi></${tag}>`).join('');
}

/** The invoice as a printable page in the current language. */
export function createInvoiceHtml(invoice: InvoiceDetail, billing: Billing, brandName: string): string {
  const t = i18n.getFixedT(null, 'billing');
  const title = t('invoice.title', { number: invoice.number });
  const { operatorName, operatorContact, paymentInstructions } = billing;
  const facts: [label: string, value: string | null][] = [
    [t('invoice.issuer'), [operatorName ?? 'Perkade', operatorContact].filter(Boolean).join('\n')],
    [t('invoice.recipient'), brandName],
    [t('invoice.issuedAt'), formatDatePattern(invoice.issuedAt, 'PP')],
    [t('invoice.status'), t(`statuses.${invoice.status}`)],
    [t('invoice.paidAt'), invoice.paidAt && formatDatePattern(invoice.paidAt, 'PP')],
    [t('instructions.title'), invoice.paidAt ? null : paymentInstructions],
  ];
  const factsHtml = facts.map(([label, value]) =>
    value ? `<div>${createElements('dt', [label])}${createElements('dd', [value])}</div>` : '',
  );
  const headings = (['campaign', 'store', 'redemptions', 'fee', 'amount'] as const).map((name) =>
    t(`invoice.${name}`),
  );
  const rowsHtml = invoice.lines.map(({ campaignTitle, storeName, redemptionCount, fee, amount }) => {
    const cells = [
      campaignTitle,
      storeName,
      formatNumber(redemptionCount),
      formatMoney(fee),
      formatMoney(amount),
    ];
    return `<tr>${createElements('td', cells)}</tr>`;
  });
  const totalCells = [
    t('invoice.total'),
    '',
    formatNumber(invoice.redemptionCount),
    '',
    formatMoney(invoice.total),
  ];
  const bodyHtml = `
    <header>${createElements('h1', [title])}${createElements('p', [formatMonth(invoice.month)])}</header>
    <dl>${factsHtml.join('')}</dl>
    <table>
      <thead><tr>${createElements('th', headings)}</tr></thead>
      <tbody>${rowsHtml.join('')}<tr class="total">${createElements('td', totalCells)}</tr></tbody>
    </table>`;
  return createHtmlDocument({ language: getLanguage(), title, style: STYLE, bodyHtml });
}
