import { i18n } from '../../i18n';
import type { Campaign, CampaignStatus } from '../../services/campaigns';
import type { ThemeColor } from '../../themes';
import { formatDate } from '../../utils/dates';

export const STATUS_COLORS: Record<CampaignStatus, ThemeColor> = {
  live: 'success',
  scheduled: 'info',
  draft: 'textMuted',
  paused: 'warning',
  ended: 'error',
};

export function getWonCount({ stockTotal, stockLeft }: Campaign): number {
  return (stockTotal ?? 0) - (stockLeft ?? 0);
}

/** The campaign's next date, or the reason why it ended. */
export function getStatusCaption(campaign: Campaign): string {
  const t = i18n.getFixedT(null, 'campaigns');
  const { status, startAt, endAt } = campaign;
  if (campaign.isRemoved) return t('caption.removed');
  if (status === 'draft' || !startAt || !endAt)
    return t('caption.created', { date: formatDate(campaign.createdAt) });
  if (status === 'scheduled') return t('caption.starts', { date: formatDate(startAt) });
  if (status !== 'ended') return t('caption.ends', { date: formatDate(endAt) });
  if (campaign.stockLeft === 0) return t('caption.soldOut');
  return campaign.isReopenable ? t('caption.ended', { date: formatDate(endAt) }) : t('caption.endedByOwner');
}
