import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { CouponRow } from '../../components/coupons/CouponRow';
import {
  Banner,
  Button,
  ConfirmDialog,
  FormTextField,
  InfoLine,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage, isApiError, setFormErrors } from '../../services/api';
import { useCoupon, useTransferCoupon } from '../../services/wallet';
import { formatHandle } from '../../utils/coupons';
import { formatDate } from '../../utils/dates';
import { isEmailAddress, isolateLeftToRight, normalizeInput } from '../../utils/text';

const HANDLE_PATTERN = /^\w{3,20}$/;

function normalizeRecipient(text: string): string {
  return normalizeInput(text).replace(/^@/, '').toLowerCase();
}

function isValidRecipient(text: string): boolean {
  const recipient = normalizeRecipient(text);
  return isEmailAddress(recipient) || HANDLE_PATTERN.test(recipient);
}

function formatRecipient(recipient: string): string {
  return isEmailAddress(recipient) ? isolateLeftToRight(recipient) : formatHandle(recipient);
}

export function CouponTransferScreen({ route, navigation }: ScreenProps<'CouponTransfer'>) {
  const { t } = useTranslation(['wallet', 'common']);
  const coupon = useCoupon(route.params.couponId).data;
  const transfer = useTransferCoupon(route.params.couponId);
  const form = useForm({ defaultValues: { recipient: '' } });
  const { discardDialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  // One key for the screen: a coupon is transferred once, and a retry must find a transfer whose response was lost.
  const [idempotencyKey] = useState(randomUUID);
  const [pendingRecipient, setPendingRecipient] = useState<string | null>(null);
  const requestConfirmation = form.handleSubmit(({ recipient }) =>
    setPendingRecipient(normalizeRecipient(recipient)),
  );
  const formError = form.formState.errors.root?.message;

  function showFailure(error: Error) {
    if (isApiError(error, 'recipient_not_found', 'recipient_is_holder')) {
      form.setError('recipient', { message: getErrorMessage(error) });
    } else if (isApiError(error, 'rate_limited')) {
      form.setError('root', { message: t('transfer.rateLimited') });
    } else {
      setFormErrors(form, error);
    }
  }

  function sendCoupon(recipient: string) {
    transfer.mutate(
      { recipient, idempotencyKey },
      {
        onSuccess() {
          toast.success(t('transfer.sent'));
          allowLeaving();
          navigation.goBack();
        },
        onError: showFailure,
        onSettled: () => setPendingRecipient(null),
      },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('transfer.title')} onBack={navigation.goBack} />}
      footer={
        <>
          {formError !== undefined && <Banner color="error" message={formError} />}
          <Button
            icon="gift-outline"
            label={t('common:continue')}
            onPress={() => void requestConfirmation()}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="recipient"
        rules={{ validate: (text) => isValidRecipient(text) || t('transfer.invalidRecipient') }}
        label={t('transfer.recipient')}
        hint={t('transfer.recipientHint')}
        icon="account-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => void requestConfirmation()}
      />
      {coupon && (
        <CouponRow
          brandName={coupon.brand.name}
          reward={coupon.reward}
          format={coupon.format}
          caption={t('row.until', { date: formatDate(coupon.expiresAt) })}
        />
      )}
      <InfoLine icon="qrcode" text={t('transfer.newCode')} />
      <InfoLine icon="lock-outline" text={t('transfer.onlyOnce')} />
      {pendingRecipient !== null && (
        <ConfirmDialog
          visible
          title={t('transfer.confirmTitle')}
          message={t('transfer.confirmMessage', { recipient: formatRecipient(pendingRecipient) })}
          confirmLabel={t('transfer.send')}
          isLoading={transfer.isPending}
          onConfirm={() => sendCoupon(pendingRecipient)}
          onCancel={() => !transfer.isPending && setPendingRecipient(null)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
