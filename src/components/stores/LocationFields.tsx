import { useEffect } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Position } from '../../device/types';
import { getErrorMessage } from '../../services/api';
import { useCountries, useNearestCity } from '../../services/cities';
import type { StoreInput } from '../../services/stores';
import type { CategoryName } from '../../themes';
import { Banner, FormTextField, Select } from '../ui';
import { createRequiredTextRules } from './formRules';
import { PinField } from './PinField';

export interface LocationValues {
  address: string;
  position: Position | null;
  country: StoreInput['country'] | null;
  category: CategoryName | null;
}

/** The address, the pin and the country of a store, in the enclosing FormProvider. */
export function LocationFields() {
  const { t } = useTranslation(['stores', 'common']);
  const { control, setValue, formState } = useFormContext<LocationValues>();
  const position = useController({ control, name: 'position', rules: { required: t('pin.required') } });
  const country = useController({ control, name: 'country', rules: { required: t('country.required') } });
  const category = useWatch({ control, name: 'category' });
  const countries = useCountries();
  const nearestCity = useNearestCity(position.field.value).data;

  // The country follows the pin until it has been chosen or saved.
  const isCountryChosen = country.fieldState.isTouched || Boolean(formState.defaultValues?.country);
  const pinCountry =
    nearestCity &&
    countries.data &&
    (countries.data.find(({ code }) => code === nearestCity.country)?.code ?? null);
  const suggestedCountry = nearestCity && !isCountryChosen ? pinCountry : undefined;
  useEffect(() => {
    if (suggestedCountry !== undefined)
      setValue('country', suggestedCountry, { shouldValidate: suggestedCountry !== null });
  }, [suggestedCountry, setValue]);

  const currency = countries.data?.find(({ code }) => code === country.field.value)?.currency;
  return (
    <>
      <FormTextField
        control={control}
        name="address"
        rules={createRequiredTextRules(200)}
        label={t('address')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <PinField
        value={position.field.value}
        onChange={position.field.onChange}
        category={category ?? 'retail'}
        error={position.fieldState.error?.message}
      />
      {countries.isError && !countries.data ? (
        <Banner
          message={getErrorMessage(countries.error)}
          action={{ label: t('common:retry'), onPress: () => void countries.refetch() }}
        />
      ) : (
        <Select
          label={t('country.label')}
          options={(countries.data ?? []).map(({ code, name, currency: description }) => ({
            value: code,
            label: name,
            description,
          }))}
          value={country.field.value}
          onChange={(code) => {
            country.field.onBlur();
            country.field.onChange(code);
          }}
          hint={currency && t('country.currency', { currency })}
          error={country.fieldState.error?.message}
        />
      )}
    </>
  );
}
