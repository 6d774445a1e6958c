import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { getErrorMessage } from '../../services/api';
import { useCampaignAction, useDeleteDraft } from '../../services/campaigns';
import { Button, ConfirmDialog } from '../ui';

interface ConfirmedActionProps {
  action: 'end' | 'delete';
  mutation: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
}

function ConfirmedAction({ action, mutation, onConfirm }: ConfirmedActionProps) {
  const { t } = useTranslation('campaigns');
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t(`actions.${action}`);
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={action === 'end' ? 'flag-checkered' : 'delete-outline'}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        isDestructive
        title={t(`confirm.${action}.title`)}
        message={t(`confirm.${action}.message`)}
        confirmLabel={label}
        isLoading={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={onConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function EndCampaignButton({ campaignId }: { campaignId: string }) {
  const mutation = useCampaignAction('end');
  return <ConfirmedAction action="end" mutation={mutation} onConfirm={() => mutation.mutate(campaignId)} />;
}

export function DeleteDraftButton({ campaignId, onDeleted }: { campaignId: string; onDeleted: () => void }) {
  const { t } = useTranslation('campaigns');
  const mutation = useDeleteDraft(campaignId);
  const deleteDraft = () =>
    mutation.mutate(undefined, {
      onSuccess: () => {
        toast.success(t('done.delete'));
        onDeleted();
      },
    });
  return <ConfirmedAction action="delete" mutation={mutation} onConfirm={deleteDraft} />;
}
