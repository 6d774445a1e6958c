import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import {
  AppText,
  Banner,
  Button,
  ChipGroup,
  Field,
  FormTextField,
  Panel,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage, setFormErrors } from '../../services/api';
import { useReportCampaign, useSetBrandHidden, type ReportReason } from '../../services/moderation';
import { spacing, type IconName } from '../../themes';

const REASONS: { value: ReportReason; icon: IconName }[] = [
  { value: 'misleading', icon: 'alert-decagram' },
  { value: 'not_honoured', icon: 'ticket-confirmation' },
  { value: 'offensive', icon: 'emoticon-angry' },
  { value: 'illegal', icon: 'gavel' },
  { value: 'other', icon: 'dots-horizontal' },
];

export function ReportCampaignScreen({ navigation, route }: ScreenProps<'ReportCampaign'>) {
  const { campaignId, brandId, brandName } = route.params;
  const { t } = useTranslation('profile');
  const form = useForm<{ reason: ReportReason; comment: string }>({ defaultValues: { comment: '' } });
  const { discardDialog, allowLeaving } = useDiscardGuard(Boolean(form.formState.dirtyFields.comment));
  const reportCampaign = useReportCampaign(campaignId);
  const setBrandHidden = useSetBrandHidden();
  const formError = form.formState.errors.root?.message;

  const sendReport = form.handleSubmit((values) =>
    reportCampaign.mutate(values, {
      onSuccess: () => {
        toast.success(t('report.sent'));
        allowLeaving();
        navigation.goBack();
      },
      onError: (error) => setFormErrors(form, error),
    }),
  );

  function hideBrand() {
    setBrandHidden.mutate(
      { brandId, isHidden: true },
      {
        onSuccess: () => {
          toast.success(t('hiddenBrands.hidden', { brand: brandName }));
          navigation.popToTop();
        },
        onError: (error) => toast.error(getErrorMessage(error)),
      },
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('report.title')} onBack={navigation.goBack} />}>
      <AppText color="textMuted">{t('report.message', { brand: brandName })}</AppText>
      <Controller
        control={form.control}
        name="reason"
        rules={{ required: t('report.reasonRequired') }}
        render={({ field, fieldState }) => (
          <Field label={t('report.reason')} error={fieldState.error?.message}>
            <ChipGroup
              wraps
              label={t('report.reason')}
              options={REASONS.map((reason) => ({ ...reason, label: t(`report.reasons.${reason.value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormTextField control={form.control} name="comment" label={t('report.comment')} multiline />
      {formError && <Banner color="error" icon="alert-circle" message={formError} />}
      <Button
        icon="flag"
        label={t('report.send')}
        isLoading={reportCampaign.isPending}
        onPress={sendReport}
      />
      <Panel accent="warning" style={{ gap: spacing.sm, marginTop: spacing.lg }}>
        <AppText variant="heading">{t('report.hideTitle', { brand: brandName })}</AppText>
        <AppText size={14} color="textMuted">
          {t('report.hideMessage')}
        </AppText>
        <Button
          variant="secondary"
          size="small"
          icon="eye-off"
          label={t('report.hide')}
          isLoading={setBrandHidden.isPending}
          onPress={hideBrand}
        />
      </Panel>
      {discardDialog}
    </Screen>
  );
}
