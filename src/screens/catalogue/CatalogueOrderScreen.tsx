import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemOrderList } from '../../components/catalogue/ItemOrderList';
import { OrderRow } from '../../components/catalogue/OrderRow';
import { RenameCategoryDialog } from '../../components/catalogue/RenameCategoryDialog';
import {
  AppText,
  IconButton,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useCatalogue, useMoveCategory } from '../../services/catalogue';
import { spacing } from '../../themes';

/** Orders the items of `category`, or the categories when the route names none and the store has several. */
export function CatalogueOrderScreen({ route, navigation }: ScreenProps<'CatalogueOrder'>) {
  const { storeId } = route.params;
  const { t } = useTranslation(['catalogue', 'common']);
  const query = useCatalogue(storeId);
  const moveCategory = useMoveCategory(storeId);
  const [isRenaming, setIsRenaming] = useState(false);
  const categories = query.data?.categories ?? [];
  const category = categories.length === 1 ? categories[0]?.name : route.params.category;

  function showRenamedCategory(name: string) {
    setIsRenaming(false);
    navigation.setParams({ category: name });
  }

  function renderRows() {
    if (category !== undefined) {
      const title = category || t(categories.length === 1 ? 'common:all' : 'uncategorized');
      return <ItemOrderList storeId={storeId} category={category} title={title} />;
    }
    const movableCount = categories.filter(({ name }) => name !== '').length;
    return (
      <PagedList
        query={query}
        items={categories}
        gap={spacing.sm}
        getKey={({ name }) => `category:${name}`}
        header={<AppText color="textMuted">{t('order.intro')}</AppText>}
        renderItem={({ name, itemCount }, index) => (
          <OrderRow
            name={name || t('uncategorized')}
            index={index}
            movableCount={movableCount}
            link={{
              label: t('itemCount', { count: itemCount }),
              onPress: () => navigation.push('CatalogueOrder', { storeId, category: name }),
            }}
            onMove={(targetIndex) => moveCategory.mutate({ name, index: targetIndex })}
          />
        )}
      />
    );
  }

  return (
    <Screen
      layout="list"
      header={
        <ScreenHeader
          title={t('tools.CatalogueOrder')}
          onBack={navigation.goBack}
          trailing={
            category ? (
              <IconButton icon="pencil" label={t('order.rename')} onPress={() => setIsRenaming(true)} />
            ) : undefined
          }
        />
      }
    >
      <QueryBoundary query={query} skeleton={<SkeletonRows height={60} />}>
        {renderRows}
      </QueryBoundary>
      {isRenaming && category ? (
        <RenameCategoryDialog
          storeId={storeId}
          name={category}
          onRenamed={showRenamedCategory}
          onCancel={() => setIsRenaming(false)}
        />
      ) : null}
    </Screen>
  );
}
