import { i18n } from '../../i18n';
import type { Billing } from '../../services/billing';
import { formatDate } from '../../utils/dates';

/** The headline of the 30-day rule; null while the brand is in good standing. */
export function getStandingAlert({ standing, blocksAt }: Billing) {
  if (standing === 'good' || blocksAt === null) return null;
  if (standing === 'blocked')
    return { title: i18n.t('billing:standing.blocked'), icon: 'lock', color: 'error' } as const;
  const title = i18n.t('billing:standing.warning', { date: formatDate(blocksAt) });
  return { title, icon: 'clock-alert', color: 'warning' } as const;
}
