import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CampaignDraft } from '../../services/campaigns';
import { useOwnedStores } from '../../services/partner';
import { spacing } from '../../themes';
import { createReward, getPricing } from '../../utils/campaigns/pricing';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { formatPercent } from '../../utils/numbers';
import { getRewardSummary, getRewardTerms } from '../../utils/rewards';
import { AppText, InfoLine, Panel } from '../ui';
import { useStoresText } from './useStoresText';

interface CampaignSummaryProps {
  campaign: CampaignDraft;
  /** False for a campaign that its owner or the operator ended, whose `endAt` no longer applies. */
  hasEndDate?: boolean;
}

/** The copy and terms of a campaign. A line whose value a draft lacks is left out. */
export function CampaignSummary({ campaign, hasEndDate = true }: CampaignSummaryProps) {
  const { t } = useTranslation('campaigns');
  const {
    title,
    body,
    startAt,
    endAt,
    storeIds = [],
    couponValidDays,
    winProbability,
    permitNumber,
  } = campaign;
  const reward = createReward(campaign.reward, getPricing(useOwnedStores(), storeIds));
  const storesText = useStoresText(storeIds);
  return (
    <Panel style={styles.panel}>
      <AppText variant="heading" size={23}>
        {title || t('untitled')}
      </AppText>
      {body ? <AppText color="textMuted">{body}</AppText> : null}
      <InfoLine icon="gift" text={joinDetails([getRewardSummary(reward), ...getRewardTerms(reward)])} />
      {campaign.format === 'social' && campaign.config.secretCode ? (
        <InfoLine
          icon="key-variant"
          text={t('summary.secretCode', { secretCode: campaign.config.secretCode })}
        />
      ) : null}
      {winProbability ? (
        <InfoLine icon="dice-5" text={t('summary.odds', { percent: formatPercent(winProbability * 100) })} />
      ) : null}
      {couponValidDays ? (
        <InfoLine icon="timer-sand" text={t('summary.validity', { count: couponValidDays })} />
      ) : null}
      <InfoLine
        icon="calendar-start"
        text={
          startAt ? t('summary.start', { date: formatDateTime(startAt) }) : t('summary.startOnPublishing')
        }
      />
      {endAt && hasEndDate ? (
        <InfoLine icon="calendar-end" text={t('summary.end', { date: formatDateTime(endAt) })} />
      ) : null}
      <InfoLine icon="store" text={storesText} />
      {permitNumber ? <InfoLine icon="license" text={t('summary.permit', { permitNumber })} /> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm } });
