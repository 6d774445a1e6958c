import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { getErrorMessage } from '../../services/api';
import { useRemoveItem, type CatalogueItem } from '../../services/catalogue';
import { Button, ConfirmDialog } from '../ui';

export function RemoveItemButton({ item, onRemoved }: { item: CatalogueItem; onRemoved: () => void }) {
  const { t } = useTranslation('catalogue');
  const [isConfirming, setIsConfirming] = useState(false);
  const removeItem = useRemoveItem(item);

  function finishRemoval() {
    setIsConfirming(false);
    toast.success(t('editor.removed', { name: item.name }));
    onRemoved();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="delete"
        label={t('editor.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        isDestructive
        title={t('editor.removeTitle', { name: item.name })}
        message={t('editor.removeMessage')}
        confirmLabel={t('editor.removeConfirm')}
        isLoading={removeItem.isPending}
        error={removeItem.error ? getErrorMessage(removeItem.error) : undefined}
        onConfirm={() => removeItem.mutate(undefined, { onSuccess: finishRemoval })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
