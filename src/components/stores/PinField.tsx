import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import type { Position } from '../../device/types';
import { usePermission } from '../../hooks/usePermission';
import { useNearestCity } from '../../services/cities';
import { spacing, type CategoryName } from '../../themes';
import { CitySearch } from '../nearby/CitySearch';
import { StorePin } from '../nearby/StorePin';
import { Button, Dialog, Field, InfoLine } from '../ui';

const STREET_SPAN_METERS = 400;
const CITY_SPAN_METERS = 4000;

interface PinFieldProps {
  value: Position | null;
  onChange: (position: Position) => void;
  category: CategoryName;
  error?: string;
}

/** Sets a position from the phone or from a city; a tap on the map then moves it. */
export function PinField({ value, onChange, category, error }: PinFieldProps) {
  const { t } = useTranslation(['stores', 'nearby']);
  const {
    location,
    maps: { MapView },
  } = useDevice();
  const permission = usePermission(location);
  const [isSearching, setIsSearching] = useState(false);
  // A tap moves the pin and leaves the viewport as the user has panned and zoomed it.
  const [viewport, setViewport] = useState<{ center: Position; spanMeters: number }>();
  const cityName = useNearestCity(value).data?.name;

  function moveTo({ lat, lng }: Position, spanMeters: number) {
    setViewport({ center: { lat, lng }, spanMeters });
    onChange({ lat, lng });
  }

  const locating = useMutation({
    mutationFn: async () => ((await permission.request()) === 'granted' ? location.getPosition() : null),
    onSuccess: (position) => {
      if (position) moveTo(position, STREET_SPAN_METERS);
    },
  });
  const hasLocatingFailed = locating.isError || locating.data === null;
  const description = cityName ? t('pin.near', { city: cityName }) : t('pin.placed');

  return (
    <Field
      label={t('pin.label')}
      error={hasLocatingFailed ? t('pin.unavailable') : error}
      hint={value && MapView ? t('pin.hint') : undefined}
    >
      {value && MapView && (
        <View style={styles.map}>
          <MapView
            {...(viewport ?? { center: value, spanMeters: STREET_SPAN_METERS })}
            isPannable
            markers={[
              { ...value, id: 'store', label: description, content: <StorePin category={category} /> },
            ]}
            onPress={(position) => {
              setViewport(viewport ?? { center: value, spanMeters: STREET_SPAN_METERS });
              onChange(position);
            }}
          />
        </View>
      )}
      {value && <InfoLine icon="map-marker-check" color="success" text={description} />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          icon="crosshairs-gps"
          label={t('pin.useLocation')}
          isLoading={locating.isPending}
          onPress={() => locating.mutate()}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="small"
          icon="city-variant"
          label={t('pin.chooseCity')}
          onPress={() => setIsSearching(true)}
          style={styles.action}
        />
      </View>
      <Dialog
        visible={isSearching}
        title={t('pin.chooseCity')}
        scrolls={false}
        onClose={() => setIsSearching(false)}
      >
        <CitySearch
          autoFocus
          onSelect={(city) => {
            setIsSearching(false);
            locating.reset();
            moveTo(city, CITY_SPAN_METERS);
          }}
        />
      </Dialog>
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
