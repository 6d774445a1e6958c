import { useTranslation } from 'react-i18next';
import { ItemForm } from '../../components/catalogue/ItemForm';
import { QueryBoundary, Screen, ScreenHeader, SkeletonFields } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useCatalogue, useEditedItem } from '../../services/catalogue';

export function ItemEditorScreen({ route, navigation }: ScreenProps<'ItemEditor'>) {
  const { storeId, itemId } = route.params;
  const { t } = useTranslation('catalogue');
  const catalogueQuery = useCatalogue(storeId);
  const itemQuery = useEditedItem(storeId, itemId);
  const title = t(itemId ? 'editor.editTitle' : 'editor.newTitle');

  if (catalogueQuery.data && itemQuery.data !== undefined) {
    return <ItemForm title={title} catalogue={catalogueQuery.data} item={itemQuery.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={title} onClose={navigation.goBack} />}>
      <QueryBoundary<unknown>
        query={catalogueQuery.data ? itemQuery : catalogueQuery}
        skeleton={<SkeletonFields />}
      >
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
