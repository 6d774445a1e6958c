import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { CopyFields } from '../../components/builder/fields/CopyFields';
import { EndDateField } from '../../components/builder/fields/ScheduleFields';
import { CampaignBoundary } from '../../components/campaigns/CampaignBoundary';
import { Banner, Button, InfoLine, Screen, ScreenHeader } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { setFormErrors } from '../../services/api';
import { useEditCampaign, type Campaign } from '../../services/campaigns';
import { useIsUploadingMedia } from '../../services/media';
import type { CopyValues } from '../../utils/campaigns/formValues';

function CampaignEditor({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation(['campaigns', 'common']);
  const navigation = useNavigation();
  const { title, body, mediaUrl, startAt, endAt } = campaign;
  const form = useForm<CopyValues>({
    defaultValues: { title, body, mediaUrl, startAt, endAt, permitNumber: campaign.permitNumber ?? '' },
  });
  const { isDirty, errors } = form.formState;
  const mutation = useEditCampaign(campaign.id);
  const isUploading = useIsUploadingMedia();
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit((values) => {
    const changes = {
      title: values.title,
      body: values.body,
      mediaUrl: values.mediaUrl,
      permitNumber: values.permitNumber.trim() || null,
      // The server refuses an end date in the past, also when it is unchanged.
      endAt: values.endAt && values.endAt !== endAt ? values.endAt : undefined,
    };
    mutation.mutate(changes, {
      onSuccess: () => {
        toast.success(t('common:saved'));
        allowLeaving();
        navigation.goBack();
      },
      onError: (error) => setFormErrors(form, error),
    });
  });

  return (
    <Screen
      header={<ScreenHeader title={t('common:edit')} onClose={navigation.goBack} />}
      footer={
        <>
          {errors.root?.message ? <Banner color="error" message={errors.root.message} /> : null}
          <Button
            label={t('common:save')}
            isLoading={mutation.isPending}
            disabled={isUploading}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <EndDateField />
        <CopyFields />
      </FormProvider>
      <InfoLine icon="lock" color="textMuted" text={t('lockedHint')} />
      {discardDialog}
    </Screen>
  );
}

/** Edits the copy and the end date of a published campaign. */
export function CampaignEditorScreen({ route }: ScreenProps<'CampaignEditor'>) {
  const { t } = useTranslation();
  return (
    <CampaignBoundary campaignId={route.params.campaignId} title={t('edit')}>
      {(campaign) => <CampaignEditor campaign={campaign} />}
    </CampaignBoundary>
  );
}
