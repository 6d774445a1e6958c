import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import type { DraftAutosave } from '../../hooks/builder/useDraftAutosave';
import { getErrorMessage } from '../../services/api';
import { ConfirmDialog } from '../ui';

/** Saves pending changes before the screen closes, and asks only when that save fails. */
export function SaveOnLeave({ autosave }: { autosave: DraftAutosave }) {
  const { t } = useTranslation(['builder', 'common']);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const finalSave = useMutation({ mutationFn: autosave.saveDraft });

  usePreventRemove(autosave.hasUnsavedChanges, ({ data: { action } }) => {
    finalSave.mutate(undefined, {
      onSuccess: () => {
        toast.success(t('autosave.saved'));
        navigation.dispatch(action);
      },
      onError: () => setBlockedAction(action),
    });
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      visible
      isDestructive
      title={t('common:discard.title')}
      message={t('common:discard.message')}
      error={getErrorMessage(finalSave.error)}
      confirmLabel={t('common:discard.confirm')}
      cancelLabel={t('common:discard.cancel')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
