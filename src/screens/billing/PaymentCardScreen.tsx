import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { CardFields } from '../../components/billing/CardFields';
import { CardPreview } from '../../components/billing/CardPreview';
import { Banner, Button, InfoLine, Screen, ScreenHeader } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { ScreenProps } from '../../navigation/types';
import { setFormErrors } from '../../services/api';
import { useSaveCard } from '../../services/billing';
import { parseCardDetails, type CardFormValues } from '../../utils/cards';

export function PaymentCardScreen({ navigation }: ScreenProps<'PaymentCard'>) {
  const { t } = useTranslation('billing');
  const { cardTokenizer } = useDevice();
  const isCompact = useIsCompactHeight();
  const saveCard = useSaveCard();
  const form = useForm<CardFormValues>({
    mode: 'onTouched',
    defaultValues: { number: '', expiry: '', securityCode: '' },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);

  const submitCard = form.handleSubmit(async (values) => {
    try {
      if (!cardTokenizer) throw new Error('PaymentCard was opened while device.cardTokenizer is null.');
      await saveCard.mutateAsync(await cardTokenizer.createToken(parseCardDetails(values)));
    } catch (error) {
      setFormErrors(form, error);
      return;
    }
    toast.success(t('card.saved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('card.title')} onClose={navigation.goBack} />}
      footer={
        <>
          {errors.root?.message && (
            <Banner color="error" icon="credit-card-off" message={errors.root.message} />
          )}
          <Button
            icon="lock"
            label={t('card.save')}
            isLoading={isSubmitting}
            onPress={() => void submitCard()}
          />
        </>
      }
    >
      {!isCompact && <CardPreview control={form.control} />}
      <CardFields form={form} />
      <InfoLine icon="receipt-text" text={t('card.chargeNote')} />
      <InfoLine icon="shield-check" text={t('card.privacyNote')} />
      {discardDialog}
    </Screen>
  );
}
