import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import {
  Banner,
  Button,
  ChipGroup,
  Field,
  FormTextField,
  InfoLine,
  Screen,
  ScreenHeader,
  SectionLabel,
  Select,
} from '../../components/ui';
import { useUser } from '../../context/SessionContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateProfile } from '../../services/account';
import { getErrorMessage, setFormErrors, type Schemas } from '../../services/api';
import { useCountries } from '../../services/cities';
import { formatAgeBand } from '../../utils/ageBands';

const AGE_BANDS: Schemas['AgeBand'][] = ['18-24', '25-34', '35-44', '45-54', '55+'];

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const { displayName, handle, country, homeArea, ageBand } = useUser();
  const form = useForm({
    defaultValues: {
      displayName,
      handle,
      country,
      homeArea: homeArea ?? '',
      ageBand: ageBand ?? ('unspecified' as const),
    },
  });
  const { discardDialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const updateProfile = useUpdateProfile();
  const countries = useCountries();
  const formError = form.formState.errors.root?.message;

  // The server holds the rules for every field, and its errors appear beside them.
  const saveProfile = form.handleSubmit((values) =>
    updateProfile.mutate(
      { ...values, ageBand: values.ageBand === 'unspecified' ? null : values.ageBand },
      {
        onSuccess: () => {
          toast.success(t('common:saved'));
          allowLeaving();
          navigation.goBack();
        },
        onError: (error) => setFormErrors(form, error),
      },
    ),
  );

  const ageOptions = [
    ...AGE_BANDS.map((value) => ({ value, label: formatAgeBand(value) })),
    { value: 'unspecified' as const, label: t('edit.ageUnspecified') },
  ];

  return (
    <Screen
      header={<ScreenHeader title={t('edit.title')} onBack={navigation.goBack} />}
      footer={
        <>
          {formError && <Banner color="error" icon="alert-circle" message={formError} />}
          <Button label={t('common:save')} isLoading={updateProfile.isPending} onPress={saveProfile} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('edit.displayName')}
        icon="account"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="handle"
        label={t('edit.handle')}
        hint={t('edit.handleHint')}
        icon="at"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      <Controller
        control={form.control}
        name="country"
        render={({ field }) => (
          <Select
            label={t('edit.country')}
            hint={t('edit.countryHint')}
            error={countries.error && !countries.data ? getErrorMessage(countries.error) : undefined}
            options={countries.data?.map(({ code, name }) => ({ value: code, label: name })) ?? []}
            placeholder={field.value ?? undefined}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SectionLabel title={t('edit.optional')} />
      <InfoLine icon="shield-lock" color="success" text={t('edit.anonymity')} />
      <FormTextField
        control={form.control}
        name="homeArea"
        label={t('edit.homeArea')}
        hint={t('edit.homeAreaHint')}
        icon="home-city"
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="ageBand"
        render={({ field }) => (
          <Field label={t('edit.ageBand')}>
            <ChipGroup
              wraps
              label={t('edit.ageBand')}
              options={ageOptions}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {discardDialog}
    </Screen>
  );
}
