import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import type { SearchArea } from '../../context/SearchAreaContext';
import { MARKER_HEIGHT, toDegreeSpan } from '../../device/maps';
import type { Position } from '../../device/types';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { NearbyStore } from '../../services/stores';
import { spacing } from '../../themes';
import { IconButton } from '../ui';
import { StorePin } from './StorePin';

const FRAMED_STORE_COUNT = 6;
const MIN_SPAN_METERS = 600;
/** About the height of the preview and the tab bar together. */
const PREVIEW_CLEARANCE = 290;

/** Wide enough for the nearest stores, with room for their pins. */
function getSpanMeters(stores: NearbyStore[]): number {
  const radiusMeters = stores.slice(0, FRAMED_STORE_COUNT).at(-1)?.distanceMeters ?? 0;
  return Math.max(MIN_SPAN_METERS, radiusMeters * 2.4);
}

/** Pins stand above their positions, so a map of `height` is centred half a pin north of `position`. */
function getFramingCenter({ lat, lng }: Position, spanMeters: number, height: number): Position {
  return { lat: lat + toDegreeSpan((spanMeters * MARKER_HEIGHT) / 2 / height, lat).lat, lng };
}

export function useCollapsedMapHeight(): number {
  return useWindowDimensions().height * 0.27;
}

interface NearbyMapProps {
  area: SearchArea;
  /** The stores of the list, which set the initial zoom. */
  listedStores: NearbyStore[];
  /** Every store that has a pin. */
  stores: NearbyStore[];
  selectedId: string | null;
  isExpanded: boolean;
  onSelect: (storeId: string | null) => void;
  onExpandedChange: (isExpanded: boolean) => void;
  onMoveEnd: (center: Position) => void;
}

export function NearbyMap({
  area,
  listedStores,
  stores,
  selectedId,
  isExpanded,
  onSelect,
  onExpandedChange,
  onMoveEnd,
}: NearbyMapProps) {
  const { t } = useTranslation('nearby');
  const { MapView } = useDevice().maps;
  const height = useCollapsedMapHeight();
  // The enlarged map moves a pressed pin clear of its preview, and stays there when the preview closes.
  const [pressedPosition, setPressedPosition] = useState<Position>();
  useHardwareBack(isExpanded && !selectedId ? () => onExpandedChange(false) : undefined);
  if (!MapView) return null;

  const spanMeters = getSpanMeters(listedStores);
  const markers = stores.map(({ id, lat, lng, brandName, category, liveCampaignCount }) => ({
    id,
    lat,
    lng,
    label: t('map.pin', { name: brandName }),
    isRaised: id === selectedId,
    content: (
      <StorePin category={category} isSelected={id === selectedId} hasOffers={liveCampaignCount > 0} />
    ),
  }));
  return (
    <View style={[styles.frame, isExpanded ? styles.expanded : { height }]}>
      <MapView
        center={isExpanded ? (pressedPosition ?? area) : getFramingCenter(area, spanMeters, height)}
        bottomInset={isExpanded ? PREVIEW_CLEARANCE : 0}
        spanMeters={spanMeters}
        markers={markers}
        isPannable={isExpanded}
        userPosition={area.source === 'device' ? area : undefined}
        onMarkerPress={(id) => {
          if (isExpanded) setPressedPosition(stores.find((store) => store.id === id));
          onSelect(id);
        }}
        onPress={() => onSelect(null)}
        onMoveEnd={isExpanded ? onMoveEnd : undefined}
      />
      <View style={styles.toggle}>
        <IconButton
          icon={isExpanded ? 'format-list-bulleted' : 'arrow-expand'}
          variant={isExpanded ? 'primary' : 'secondary'}
          label={t(isExpanded ? 'map.showList' : 'map.expand')}
          onPress={() => onExpandedChange(!isExpanded)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -spacing.screen },
  expanded: { flex: 1 },
  toggle: { position: 'absolute', top: spacing.sm, end: spacing.screen },
});
