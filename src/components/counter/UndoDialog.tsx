import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { getErrorMessage, isApiError } from '../../services/api';
import { useUndoRedemption, type Redemption } from '../../services/redemptions';
import { formatCouponCode } from '../../utils/coupons';
import { Button, ConfirmDialog, Dialog, FieldError } from '../ui';

export function UndoDialog({ redemption, onClose }: { redemption: Redemption; onClose: () => void }) {
  const { t } = useTranslation('counter');
  const undo = useUndoRedemption();

  function handleSuccess() {
    toast.success(t('undo.done'));
    onClose();
  }

  // A retry cannot succeed, so the dialog offers none.
  if (isApiError(undo.error, 'undo_window_closed')) {
    return (
      <Dialog
        visible
        title={t('undo.tooLateTitle')}
        accent="error"
        onClose={onClose}
        actions={<Button label={t('undo.keep')} variant="secondary" onPress={onClose} />}
      >
        <FieldError message={getErrorMessage(undo.error)} />
      </Dialog>
    );
  }

  return (
    <ConfirmDialog
      visible
      isDestructive
      title={t('undo.title')}
      message={t('undo.message', { code: formatCouponCode(redemption.code6) })}
      confirmLabel={t('undo.confirm')}
      cancelLabel={t('undo.keep')}
      isLoading={undo.isPending}
      error={undo.error ? getErrorMessage(undo.error) : undefined}
      onConfirm={() => undo.mutate(redemption, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
