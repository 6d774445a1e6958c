import type { InvoiceDetail } from '../../services/billing';
import { formatMoney } from '../../utils/money';
import { formatNumber } from '../../utils/numbers';
import { AppText, ListRow } from '../ui';

export function InvoiceLine({ line }: { line: InvoiceDetail['lines'][number] }) {
  return (
    <ListRow
      title={line.campaignTitle}
      subtitle={`${line.storeName}\n${formatNumber(line.redemptionCount)} × ${formatMoney(line.fee)}`}
      trailing={
        <AppText variant="numeral" size={24}>
          {formatMoney(line.amount)}
        </AppText>
      }
    />
  );
}
