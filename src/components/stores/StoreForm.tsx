import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getErrorMessage, isApiError, setFormErrors } from '../../services/api';
import { useBrand } from '../../services/partner';
import { useSaveStore, type StoreDetail } from '../../services/stores';
import { toHoursRules, toOpeningRanges, type HoursRule } from '../../utils/hours';
import { Button, FormTextField, Screen, SectionLabel } from '../ui';
import { CategoryField } from './CategoryField';
import { createRequiredTextRules } from './formRules';
import { HoursFields } from './HoursFields';
import { LocationFields, type LocationValues } from './LocationFields';
import { RemoveStoreDialog } from './RemoveStoreDialog';
import { SubmitFooter } from './SubmitFooter';

interface StoreValues extends LocationValues {
  name: string;
  hoursRules: HoursRule[];
}

function toStoreValues({ name, category, address, lat, lng, country, hours }: StoreDetail): StoreValues {
  return { name, category, address, position: { lat, lng }, country, hoursRules: toHoursRules(hours) };
}

/** Edits `store`, or adds a store without one. */
export function StoreForm({ store, header }: { store?: StoreDetail; header: ReactNode }) {
  const { t } = useTranslation(['stores', 'common']);
  const navigation = useNavigation();
  const brand = useBrand();
  const form = useForm<StoreValues>({
    defaultValues: store
      ? toStoreValues(store)
      : { name: '', category: brand.category, address: '', position: null, country: null, hoursRules: [] },
  });
  const saving = useSaveStore(brand.id, store?.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const { discardDialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function closeWithMessage(message: string) {
    toast.success(message);
    allowLeaving();
    navigation.goBack();
  }

  const saveStore = form.handleSubmit(async ({ name, category, address, position, country, hoursRules }) => {
    if (!position || !country || !category) return;
    try {
      await saving.mutateAsync({
        name,
        category,
        address,
        ...position,
        country,
        hours: toOpeningRanges(hoursRules),
      });
      closeWithMessage(t('common:saved'));
    } catch (error) {
      if (isApiError(error, 'store_currency_locked'))
        form.setError('country', { message: getErrorMessage(error) });
      else setFormErrors(form, error);
    }
  });

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={<SubmitFooter label={t('common:save')} onSubmit={saveStore} />}>
        <FormTextField
          control={form.control}
          name="name"
          rules={createRequiredTextRules(80)}
          label={t('editor.name')}
          hint={t('editor.nameHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <CategoryField />
        <SectionLabel title={t('editor.location')} />
        <LocationFields />
        <SectionLabel title={t('hours.title')} />
        <HoursFields />
        {store && (
          <Button
            variant="ghost"
            size="small"
            icon="store-remove"
            label={t('removal.action')}
            onPress={() => setIsRemoving(true)}
          />
        )}
        {store && isRemoving && (
          <RemoveStoreDialog
            store={store}
            onClose={() => setIsRemoving(false)}
            onRemoved={() => {
              setIsRemoving(false);
              closeWithMessage(t('removal.done'));
            }}
          />
        )}
        {discardDialog}
      </Screen>
    </FormProvider>
  );
}
