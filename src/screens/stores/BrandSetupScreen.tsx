import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BrandNameField, LogoField } from '../../components/stores/BrandFields';
import { CategoryField } from '../../components/stores/CategoryField';
import { LocationFields, type LocationValues } from '../../components/stores/LocationFields';
import { SubmitFooter } from '../../components/stores/SubmitFooter';
import { InfoLine, Panel, Screen, ScreenHeader, SectionLabel } from '../../components/ui';
import { useAppMode } from '../../context/AppModeContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { setFormErrors } from '../../services/api';
import { useCreateBrand } from '../../services/brands';
import { useNearestCity } from '../../services/cities';
import { useIsUploadingMedia } from '../../services/media';

interface SetupValues extends LocationValues {
  name: string;
  logoUrl: string | null;
}

/** The home of Partner mode for a user without a brand. Staff open it as a stack screen. */
export function BrandSetupScreen() {
  const { t } = useTranslation('stores');
  const navigation = useNavigation();
  const { setMode } = useAppMode();
  const { position: areaPosition } = useSearchArea();
  const form = useForm<SetupValues>({
    defaultValues: {
      name: '',
      category: null,
      logoUrl: null,
      address: '',
      position: areaPosition ?? null,
      country: null,
    },
  });
  const isUploading = useIsUploadingMedia();
  const creation = useCreateBrand();
  const nearestCity = useNearestCity(useWatch({ control: form.control, name: 'position' })).data;
  const { discardDialog, allowLeaving, confirmLeaving } = useDiscardGuard(form.formState.isDirty);

  // The first fix can arrive after the screen has opened.
  useEffect(() => {
    if (areaPosition && !form.getValues('position')) form.setValue('position', areaPosition);
  }, [areaPosition, form]);

  const createBrand = form.handleSubmit(async ({ name, category, logoUrl, address, position, country }) => {
    if (!position || !country || !category) return;
    try {
      const store = { name: nearestCity?.name ?? name, address, ...position, country };
      await creation.mutateAsync({ name, category, logoUrl, store });
      allowLeaving();
      if (navigation.canGoBack()) navigation.goBack();
    } catch (error) {
      setFormErrors(form, error, { 'store.address': 'address' });
    }
  });
  const closeSetup = () =>
    navigation.canGoBack() ? navigation.goBack() : confirmLeaving(() => setMode('buyer'));

  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader title={t('setup.title')} onClose={closeSetup} />}
        footer={<SubmitFooter label={t('setup.submit')} onSubmit={createBrand} isWaiting={isUploading} />}
      >
        <Panel accent="secondary">
          <InfoLine icon="rocket-launch" text={t('setup.intro')} />
        </Panel>
        <BrandNameField />
        <CategoryField />
        <SectionLabel title={t('setup.firstStore')} />
        <LocationFields />
        <LogoField />
        {discardDialog}
      </Screen>
    </FormProvider>
  );
}
