import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  useCatalogue,
  useCatalogueItems,
  type Catalogue,
  type CatalogueItem,
} from '../../services/catalogue';
import { spacing } from '../../themes';
import {
  ChipGroup,
  EmptyState,
  PagedList,
  QueryBoundary,
  SearchField,
  SectionLabel,
  Skeleton,
  SkeletonRows,
  useBottomClearance,
} from '../ui';
import { ITEM_ROW_HEIGHT } from './ItemRow';

/** A category name has no outer whitespace, so this value cannot collide with one. */
const ALL_CATEGORIES = ' all';

interface ItemBrowserProps {
  storeId: string;
  renderHeader: (catalogue: Catalogue) => ReactElement;
  renderItem: (item: CatalogueItem, catalogue: Catalogue) => ReactElement;
  /** Shown when the store has no item at all. */
  empty: ReactElement;
}

/** The searchable list of a store's items under their categories, for `<Screen layout="list">`. */
export function ItemBrowser({ storeId, renderHeader, renderItem, empty }: ItemBrowserProps) {
  const { t } = useTranslation(['catalogue', 'common', 'ui']);
  const paddingBottom = useBottomClearance();
  const listRef = useRef<FlashListRef<CatalogueItem>>(null);
  const [searchText, setSearchText] = useState('');
  const [selectedName, setSelectedName] = useState(ALL_CATEGORIES);
  const query = useDebouncedValue(searchText.trim());

  const catalogueQuery = useCatalogue(storeId);
  const categories = catalogueQuery.data?.categories ?? [];
  // The selected category disappears with its last item.
  const category = categories.find(({ name }) => name === selectedName)?.name;
  const itemsQuery = useCatalogueItems(storeId, category === undefined && query ? { query } : { category });
  const items = itemsQuery.data ?? [];

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query, category]);

  function setFilter(text: string, categoryName = ALL_CATEGORIES) {
    setSearchText(text);
    setSelectedName(categoryName);
  }

  const clearSearch = { label: t('ui:clearSearch'), onPress: () => setFilter('') };
  const rowSkeletons = <SkeletonRows count={5} height={ITEM_ROW_HEIGHT} />;
  const categoryOptions = categories.map(({ name }) => ({ value: name, label: name || t('uncategorized') }));

  function renderList(catalogue: Catalogue) {
    if (catalogue.itemCount === 0) {
      return <ScrollView contentContainerStyle={[styles.empty, { paddingBottom }]}>{empty}</ScrollView>;
    }
    return (
      <>
        <SearchField label={t('browser.search')} value={searchText} onChangeText={setFilter} />
        {categories.length > 1 && (
          <ChipGroup
            label={t('browser.categories')}
            options={[{ value: ALL_CATEGORIES, label: t('common:all') }, ...categoryOptions]}
            value={category ?? ALL_CATEGORIES}
            onChange={(name) => setFilter('', name)}
          />
        )}
        <PagedList
          listRef={listRef}
          query={{
            ...itemsQuery,
            refetch: () => Promise.all([catalogueQuery.refetch(), itemsQuery.refetch()]),
          }}
          items={items}
          gap={spacing.sm}
          getKey={(item) => item.id}
          header={query ? undefined : renderHeader(catalogue)}
          renderItem={(item, index) => (
            <>
              {categories.length > 1 && item.categoryName !== items[index - 1]?.categoryName && (
                <View style={styles.section}>
                  <SectionLabel title={item.categoryName || t('uncategorized')} />
                </View>
              )}
              {renderItem(item, catalogue)}
            </>
          )}
          empty={
            <QueryBoundary query={itemsQuery} skeleton={rowSkeletons}>
              {() => (
                <EmptyState
                  icon="magnify-close"
                  title={t('browser.noMatchesTitle')}
                  message={t('browser.noMatchesMessage')}
                  action={clearSearch}
                />
              )}
            </QueryBoundary>
          }
        />
      </>
    );
  }

  return (
    <QueryBoundary
      query={catalogueQuery}
      skeleton={
        <>
          <Skeleton height={50} />
          <Skeleton width="70%" height={40} />
          {rowSkeletons}
        </>
      }
    >
      {renderList}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  section: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
