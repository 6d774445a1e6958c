import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { DeletionSummary } from '../../components/profile/DeletionSummary';
import { ExportRow } from '../../components/profile/ExportRow';
import {
  AppText,
  Button,
  ConfirmDialog,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components/ui';
import { useAppMode } from '../../context/AppModeContext';
import { useUser } from '../../context/SessionContext';
import type { ScreenProps } from '../../navigation/types';
import { useDeleteAccount, useDeletionPreview } from '../../services/account';
import { getErrorMessage } from '../../services/api';
import { isolateLeftToRight } from '../../utils/text';

/** The first confirmation is this screen's button, and the second is the dialog. */
export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('profile');
  const { email } = useUser();
  const { setMode } = useAppMode();
  const previewQuery = useDeletionPreview();
  const deleteAccount = useDeleteAccount(() => toast.success(t('deletion.done')));
  const [isConfirming, setIsConfirming] = useState(false);
  const brand = previewQuery.data?.brand;
  const isBlocked = Boolean(brand?.unpaidTotals.length);

  function closeDialog() {
    setIsConfirming(false);
    deleteAccount.reset();
  }

  const action = isBlocked ? (
    <Button
      icon="receipt-text"
      label={t('deletion.openBilling')}
      onPress={() => setMode('partner', 'Billing')}
    />
  ) : (
    <Button
      variant="danger"
      icon="delete-forever"
      label={t('deletion.action')}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} onBack={navigation.goBack} />}
      footer={previewQuery.data && action}
    >
      <QueryBoundary query={previewQuery} skeleton={<SkeletonRows count={2} height={160} />}>
        {(preview) => (
          <>
            <DeletionSummary preview={preview} />
            <ExportRow />
          </>
        )}
      </QueryBoundary>
      <ConfirmDialog
        isDestructive
        visible={isConfirming && !isBlocked}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.keep')}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error ? getErrorMessage(deleteAccount.error) : undefined}
        onConfirm={deleteAccount.mutate}
        onCancel={closeDialog}
      >
        <AppText variant="bodyBold">{isolateLeftToRight(email)}</AppText>
        {brand && brand.customerCouponCount > 0 && (
          <AppText variant="bodyBold" color="error">
            {t('deletion.confirmVoided', { couponCount: brand.customerCouponCount })}
          </AppText>
        )}
      </ConfirmDialog>
    </Screen>
  );
}
