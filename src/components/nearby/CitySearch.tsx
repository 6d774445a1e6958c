import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCitySearch, type City } from '../../services/cities';
import { spacing } from '../../themes';
import { joinDetails } from '../../utils/details';
import { AppText, EmptyState, ListRow, QueryBoundary, SearchField, SkeletonRows } from '../ui';

function CityResults({ query, onSelect }: { query: string; onSelect: (city: City) => void }) {
  const { t } = useTranslation('nearby');
  return (
    <QueryBoundary query={useCitySearch(query)} skeleton={<SkeletonRows count={3} height={60} />}>
      {(cities) =>
        cities.length === 0 ? (
          <EmptyState
            icon="map-search"
            title={t('city.noMatchesTitle')}
            message={t('city.noMatchesMessage')}
          />
        ) : (
          cities.map((city) => (
            <ListRow
              key={city.id}
              icon="map-marker"
              title={city.name}
              subtitle={joinDetails([city.region, city.countryName])}
              onPress={() => onSelect(city)}
            />
          ))
        )
      }
    </QueryBoundary>
  );
}

interface CitySearchProps {
  onSelect: (city: City) => void;
  autoFocus?: boolean;
  paddingBottom?: number;
  /** Shown until something is typed. */
  children?: ReactNode;
}

export function CitySearch({ onSelect, autoFocus, paddingBottom, children }: CitySearchProps) {
  const { t } = useTranslation('nearby');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  return (
    <>
      <SearchField label={t('city.search')} value={text} onChangeText={setText} autoFocus={autoFocus} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.results, { paddingBottom }]}
      >
        {query ? <CityResults query={query} onSelect={onSelect} /> : children}
        <AppText size={12} color="textMuted" align="center">
          {t('city.credit')}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1, gap: spacing.sm },
});
