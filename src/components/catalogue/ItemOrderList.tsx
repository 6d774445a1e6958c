import { useCatalogueItems, useMoveItem } from '../../services/catalogue';
import { spacing } from '../../themes';
import { PagedList, QueryBoundary, SectionLabel, SkeletonRows } from '../ui';
import { OrderRow } from './OrderRow';

interface ItemOrderListProps {
  storeId: string;
  category: string;
  title: string;
}

export function ItemOrderList({ storeId, category, title }: ItemOrderListProps) {
  const query = useCatalogueItems(storeId, { category });
  const moveItem = useMoveItem(storeId, category);
  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows height={60} />}>
      {(items) => (
        <PagedList
          query={query}
          items={items}
          gap={spacing.sm}
          getKey={(item) => item.id}
          header={<SectionLabel title={title} />}
          renderItem={(item, index) => (
            <OrderRow
              name={item.name}
              index={index}
              movableCount={items.length}
              onMove={(targetIndex) => moveItem.mutate({ itemId: item.id, index: targetIndex })}
            />
          )}
        />
      )}
    </QueryBoundary>
  );
}
