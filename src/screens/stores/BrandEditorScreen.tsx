import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { BrandNameField, LogoField } from '../../components/stores/BrandFields';
import { CategoryField } from '../../components/stores/CategoryField';
import { SubmitFooter } from '../../components/stores/SubmitFooter';
import { Screen, ScreenHeader } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { setFormErrors } from '../../services/api';
import { useUpdateBrand } from '../../services/brands';
import { useIsUploadingMedia } from '../../services/media';
import { useBrand } from '../../services/partner';

export function BrandEditorScreen({ navigation }: ScreenProps<'BrandEditor'>) {
  const { t } = useTranslation(['stores', 'common']);
  const { id, name, category, logoUrl } = useBrand();
  const form = useForm({ defaultValues: { name, category, logoUrl } });
  const isUploading = useIsUploadingMedia();
  const update = useUpdateBrand(id);
  const { discardDialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const saveBrand = form.handleSubmit(async (values) => {
    try {
      await update.mutateAsync(values);
      toast.success(t('common:saved'));
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader title={t('brand.edit')} onClose={navigation.goBack} />}
        footer={<SubmitFooter label={t('common:save')} onSubmit={saveBrand} isWaiting={isUploading} />}
      >
        <BrandNameField />
        <CategoryField />
        <LogoField />
        {discardDialog}
      </Screen>
    </FormProvider>
  );
}
