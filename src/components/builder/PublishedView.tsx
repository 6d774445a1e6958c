import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Campaign } from '../../services/campaigns';
import { spacing } from '../../themes';
import { formatDateTime } from '../../utils/dates';
import { CampaignCard } from '../campaigns/CampaignCard';
import { Confetti } from '../result/Confetti';
import { ResultBanner } from '../result/ResultBanner';
import { Sunburst } from '../result/Sunburst';
import { AppText, Button, EnterView, Screen, useAnnouncement } from '../ui';

export function PublishedView({ campaign, onDone }: { campaign: Campaign; onDone: () => void }) {
  const { t } = useTranslation(['builder', 'common']);
  const scheduledStart = campaign.status === 'scheduled' ? campaign.startAt : null;
  const message = scheduledStart
    ? t('published.scheduledMessage', { date: formatDateTime(scheduledStart) })
    : t('published.liveMessage');
  useAnnouncement(message);
  useEffect(() => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success), []);
  return (
    <View style={styles.frame}>
      <Screen
        backdrop={<Sunburst color="secondary" />}
        contentStyle={styles.content}
        footer={<Button icon="check-bold" label={t('common:done')} onPress={onDone} />}
      >
        <ResultBanner isWon title={t(scheduledStart ? 'published.scheduled' : 'published.live')} />
        <EnterView index={4} style={styles.details}>
          <CampaignCard campaign={campaign} />
          <AppText size={16} align="center">
            {message}
          </AppText>
        </EnterView>
      </Screen>
      <Confetti />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { justifyContent: 'center', gap: spacing.xl },
  details: { gap: spacing.lg },
});
