import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchArea } from '../../context/SearchAreaContext';
import type { Position } from '../../device/types';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/api';
import { EMPTY_NEARBY_FILTER, useMapStores, useNearbyStores, type NearbyFilter } from '../../services/stores';
import { categoryStyles, spacing } from '../../themes';
import {
  Banner,
  EmptyState,
  PagedList,
  Panel,
  QueryBoundary,
  Screen,
  SearchField,
  Skeleton,
  SkeletonRows,
} from '../ui';
import { NearbyFilters } from './NearbyFilters';
import { NearbyMap, useCollapsedMapHeight } from './NearbyMap';
import { ScanButton } from './ScanButton';
import { StorePreviewSheet } from './StorePreviewSheet';
import { StoreSummaryView } from './StoreSummaryView';

export function NearbySkeleton() {
  const mapHeight = useCollapsedMapHeight();
  return (
    <>
      <Skeleton kind="cut" height={mapHeight} />
      <SkeletonRows count={3} height={96} />
    </>
  );
}

/** The Nearby screen once there is an area: filters, the map, the list and the preview of a pin. */
export function NearbyStores({ area, title }: { area: SearchArea; title: ReactNode }) {
  const { t } = useTranslation(['nearby', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState(EMPTY_NEARBY_FILTER);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [mapCenter, setMapCenter] = useState<Position>();
  const query = useDebouncedValue(filter.query.trim());
  const nearby = useNearbyStores({ lat: area.lat, lng: area.lng }, { ...filter, query });
  const mapQuery = useMapStores(mapCenter, area, { ...filter, query });
  const pinnedStores = new Map(
    [...(mapQuery.data ?? []), ...(nearby.data ?? [])].map((store) => [store.id, store]),
  );
  const selectedStore = selectedId === null ? undefined : pinnedStores.get(selectedId);
  const closePreview = useCallback(() => setSelectedId(null), []);

  // On a short screen the preview would otherwise cover the whole enlarged map.
  const hidesFilters = useIsCompactHeight() && isMapExpanded && selectedStore !== undefined;

  function changeFilter(newFilter: NearbyFilter) {
    setFilter(newFilter);
    closePreview();
  }

  const filters = (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label={t('search')}
          value={filter.query}
          onChangeText={(text) => changeFilter({ ...filter, query: text })}
          style={styles.fill}
        />
        <ScanButton />
      </View>
      <NearbyFilters filter={filter} onChange={changeFilter} />
    </>
  );
  const empty =
    query || filter.category || filter.isOpenOnly ? (
      <EmptyState
        icon="store-search"
        title={t('noMatches.title')}
        action={{ label: t('noMatches.action'), onPress: () => setFilter(EMPTY_NEARBY_FILTER) }}
      />
    ) : (
      <EmptyState
        icon="map-search"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          icon: 'city-variant',
          onPress: () => navigation.navigate('CitySearch'),
        }}
      />
    );

  return (
    <View style={styles.fill}>
      <Screen
        layout="list"
        header={
          <>
            {title}
            {!hidesFilters && filters}
          </>
        }
      >
        {mapQuery.error && !nearby.error && isOnline && (
          <Banner
            message={getErrorMessage(mapQuery.error)}
            action={{ label: t('common:retry'), onPress: () => void mapQuery.refetch() }}
          />
        )}
        <QueryBoundary query={nearby} skeleton={<NearbySkeleton />}>
          {(stores) => {
            const map = (
              <NearbyMap
                area={area}
                listedStores={stores}
                stores={[...pinnedStores.values()]}
                selectedId={selectedId}
                isExpanded={isMapExpanded}
                onSelect={setSelectedId}
                onExpandedChange={(isExpanded) => {
                  setIsMapExpanded(isExpanded);
                  setMapCenter(undefined);
                }}
                onMoveEnd={setMapCenter}
              />
            );
            if (isMapExpanded && stores.length > 0) return map;
            return (
              <PagedList
                query={nearby}
                items={stores}
                getKey={(store) => store.id}
                header={stores.length > 0 ? map : undefined}
                empty={empty}
                renderItem={(store) => (
                  <Panel
                    accent={categoryStyles[store.category].color}
                    onPress={() => navigation.navigate('Store', { storeId: store.id })}
                  >
                    <StoreSummaryView store={store} />
                  </Panel>
                )}
              />
            );
          }}
        </QueryBoundary>
      </Screen>
      {selectedStore && <StorePreviewSheet store={selectedStore} onClose={closePreview} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
