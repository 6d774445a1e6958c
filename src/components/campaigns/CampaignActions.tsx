import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { RootNavigation } from '../../navigation/types';
import { getErrorMessage, isApiError } from '../../services/api';
import { useCampaignAction, validateDraft, type Campaign } from '../../services/campaigns';
import { spacing, type IconName } from '../../themes';
import { AppText, Icon, Shape, Spinner, Touchable } from '../ui';
import { AddStockDialog } from './AddStockDialog';

interface ActionTileProps {
  icon: IconName;
  label: string;
  isLoading?: boolean;
  onPress: () => void;
}

function ActionTile({ icon, label, isLoading = false, onPress }: ActionTileProps) {
  const labelSize = useIsNarrowWidth() ? 13 : 14;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.cell}
    >
      <Shape fill="surfaceRaised" edgeSize={8} style={styles.tile}>
        {isLoading ? <Spinner /> : <Icon name={icon} size={24} color="primary" />}
        <AppText variant="label" size={labelSize} align="center">
          {label}
        </AppText>
      </Shape>
    </Touchable>
  );
}

const showError = (error: Error) => toast.error(getErrorMessage(error));

/** The reversible actions that the campaign's status allows. */
export function CampaignActions({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation(['campaigns', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { id: campaignId, status, isReopenable, isRemoved } = campaign;
  const toggleAction = status === 'paused' ? 'resume' : 'pause';
  const toggle = useCampaignAction(toggleAction);
  const duplication = useCampaignAction('duplicate');
  const validation = useMutation({ mutationFn: validateDraft });
  const [isAddingStock, setIsAddingStock] = useState(false);

  const togglePause = () =>
    toggle.mutate(campaignId, {
      onSuccess: () => toast.success(t(`done.${toggleAction}`)),
      onError: showError,
    });
  const navigateToPreview = () => navigation.navigate('MomentPreview', { campaignId });
  const validateAndPreview = () =>
    validation.mutate(campaignId, {
      onSuccess: navigateToPreview,
      onError: (error) =>
        isApiError(error, 'validation_failed') ? toast.error(t('draftIncomplete')) : showError(error),
    });
  const duplicateCampaign = () =>
    duplication.mutate(campaignId, {
      onSuccess: (copy) => navigation.replace('CampaignBuilder', { campaignId: copy.id }),
      onError: showError,
    });

  return (
    <View style={styles.grid}>
      {status !== 'draft' && status !== 'ended' && (
        <ActionTile
          icon={status === 'paused' ? 'play' : 'pause'}
          label={t(`actions.${toggleAction}`)}
          isLoading={toggle.isPending}
          onPress={togglePause}
        />
      )}
      {isReopenable && (
        <>
          <ActionTile
            icon="ticket-percent"
            label={t('actions.addStock')}
            onPress={() => setIsAddingStock(true)}
          />
          <ActionTile
            icon="pencil"
            label={t('common:edit')}
            onPress={() => navigation.navigate('CampaignEditor', { campaignId })}
          />
        </>
      )}
      {status !== 'draft' && (
        <ActionTile
          icon="chart-bar"
          label={t('common:tabs.Analytics')}
          onPress={() => navigation.navigate('CampaignAnalytics', { campaignId })}
        />
      )}
      {!isRemoved && (
        <ActionTile
          icon="gamepad-variant"
          label={t('actions.preview')}
          isLoading={validation.isPending}
          onPress={status === 'draft' ? validateAndPreview : navigateToPreview}
        />
      )}
      {!isRemoved && (
        <ActionTile
          icon="content-copy"
          label={t('actions.duplicate')}
          isLoading={duplication.isPending}
          onPress={duplicateCampaign}
        />
      )}
      {isAddingStock && <AddStockDialog campaign={campaign} onClose={() => setIsAddingStock(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '33%' },
  tile: {
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: 9,
  },
});
