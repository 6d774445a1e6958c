import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { api, cursorPagination, flattenPages, getErrorMessage, type ResponseBody, type Schemas } from './api';
import { invalidateOffers } from './offers';

export type Catalogue = Schemas['Catalogue'];
export type CatalogueStore = Schemas['CatalogueStore'];
export type CatalogueItem = Schemas['CatalogueItem'];

type ItemPages = InfiniteData<ResponseBody<'get', '/stores/{storeId}/items'>>;

export interface ItemFilter {
  query?: string;
  /** The empty string selects the items without a category. */
  category?: string;
}

const catalogueKey = (storeId: string) => ['catalogue', storeId] as const;
const itemListsKey = (storeId: string) => [...catalogueKey(storeId), 'items'] as const;

/** Call after any change to the items of a store. */
export function refreshCatalogue(queryClient: QueryClient, storeId: string) {
  return queryClient.invalidateQueries({ queryKey: catalogueKey(storeId) });
}

export function useCatalogue(storeId: string) {
  return useQuery({
    queryKey: catalogueKey(storeId),
    queryFn: ({ signal }) => api.get('/stores/{storeId}/catalogue', { path: { storeId }, signal }),
  });
}

/** The previous results stay on screen while those of a new `filter` load. */
export function useCatalogueItems(storeId: string, filter: ItemFilter = {}) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...itemListsKey(storeId), filter],
    queryFn: ({ pageParam, signal }) =>
      api.get('/stores/{storeId}/items', {
        path: { storeId },
        query: { ...filter, cursor: pageParam },
        signal,
      }),
    select: flattenPages<CatalogueItem>,
    placeholderData: keepPreviousData,
  });
}

/** Never cached between visits, because a form takes its initial values from it. Null without `itemId`. */
export function useEditedItem(storeId: string, itemId: string | undefined) {
  return useQuery({
    queryKey: ['editedItem', storeId, itemId],
    queryFn: ({ signal }) =>
      itemId ? api.get('/stores/{storeId}/items/{itemId}', { path: { storeId, itemId }, signal }) : null,
    initialData: itemId ? undefined : null,
    gcTime: 0,
  });
}

export function useSaveItem(storeId: string, itemId: string | undefined) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['NewCatalogueItem']) =>
      itemId
        ? api.patch('/stores/{storeId}/items/{itemId}', { path: { storeId, itemId }, body })
        : api.post('/stores/{storeId}/items', { path: { storeId }, body }),
    onSuccess: () => void refreshCatalogue(queryClient, storeId),
  });
}

export function useRemoveItem({ storeId, id: itemId }: CatalogueItem) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/stores/{storeId}/items/{itemId}', { path: { storeId, itemId } }),
    onSuccess: () => void refreshCatalogue(queryClient, storeId),
  });
}

/** Rewrites the cached item list of `filter`, or all of them without it. `update` must keep the number of items. */
function updateCachedItems(
  queryClient: QueryClient,
  storeId: string,
  update: (items: CatalogueItem[]) => CatalogueItem[],
  filter?: ItemFilter,
) {
  const lists = filter
    ? { queryKey: [...itemListsKey(storeId), filter], exact: true }
    : { queryKey: itemListsKey(storeId) };
  queryClient.setQueriesData<ItemPages>(lists, (data) => {
    if (!data) return data;
    const items = [...update(flattenPages(data))];
    return {
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: items.splice(0, page.items.length) })),
    };
  });
}

/** An edit that shows at once, undone if it fails. Edits are sent in order, and the last one to settle reloads the catalogue. */
function useOptimisticEdit<Edit>(
  storeId: string,
  sendEdit: (edit: Edit) => Promise<unknown>,
  applyEdit: (queryClient: QueryClient, edit: Edit) => void,
) {
  const queryClient = useQueryClient();
  const mutationKey = catalogueKey(storeId);
  return useMutation({
    mutationKey,
    scope: { id: mutationKey.join() },
    mutationFn: sendEdit,
    async onMutate(edit) {
      await queryClient.cancelQueries({ queryKey: catalogueKey(storeId) });
      const previousEntries = queryClient.getQueriesData({ queryKey: catalogueKey(storeId) });
      applyEdit(queryClient, edit);
      return previousEntries;
    },
    onError(error, _edit, previousEntries) {
      previousEntries?.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
      toast.error(getErrorMessage(error));
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey }) === 1) void refreshCatalogue(queryClient, storeId);
    },
  });
}

export function useSetSoldOut(storeId: string) {
  return useOptimisticEdit(
    storeId,
    ({ itemId, isSoldOut }: { itemId: string; isSoldOut: boolean }) =>
      api.patch('/stores/{storeId}/items/{itemId}', { path: { storeId, itemId }, body: { isSoldOut } }),
    (queryClient, { itemId, isSoldOut }) =>
      updateCachedItems(queryClient, storeId, (items) =>
        items.map((item) => (item.id === itemId ? { ...item, isSoldOut } : item)),
      ),
  );
}

function moveElement<Element>(elements: Element[], fromIndex: number, toIndex: number): Element[] {
  const result = [...elements];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** `index` counts within `category`, whose items must be listed with the filter `{ category }`. */
export function useMoveItem(storeId: string, category: string) {
  return useOptimisticEdit(
    storeId,
    ({ itemId, index }: { itemId: string; index: number }) =>
      api.put('/stores/{storeId}/items/{itemId}/position', { path: { storeId, itemId }, body: { index } }),
    (queryClient, { itemId, index }) =>
      updateCachedItems(
        queryClient,
        storeId,
        (items) =>
          moveElement(
            items,
            items.findIndex((item) => item.id === itemId),
            index,
          ),
        { category },
      ),
  );
}

export function useMoveCategory(storeId: string) {
  return useOptimisticEdit(
    storeId,
    (body: { name: string; index: number }) =>
      api.put('/stores/{storeId}/catalogue/category-position', { path: { storeId }, body }),
    (queryClient, { name, index }) =>
      queryClient.setQueryData<Catalogue>(catalogueKey(storeId), (catalogue) => {
        if (!catalogue) return catalogue;
        const fromIndex = catalogue.categories.findIndex((category) => category.name === name);
        return { ...catalogue, categories: moveElement(catalogue.categories, fromIndex, index) };
      }),
  );
}

export function useRenameCategory(storeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { name: string; newName: string }) =>
      api.put('/stores/{storeId}/catalogue/category-name', { path: { storeId }, body }),
    onSuccess: () => void refreshCatalogue(queryClient, storeId),
  });
}

/** One request a store keeps each of them short. After a failure, repeating the copy adds no duplicates. */
export function useCopyCatalogue(sourceStoreId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({
      storeIds,
      updatesExistingItems,
    }: {
      storeIds: string[];
      updatesExistingItems: boolean;
    }) {
      const totals = { createdCount: 0, updatedCount: 0 };
      for (const storeId of storeIds) {
        const counts = await api.post('/stores/{storeId}/catalogue/copies', {
          path: { storeId },
          body: { sourceStoreId, updatesExistingItems },
        });
        totals.createdCount += counts.createdCount;
        totals.updatedCount += counts.updatedCount;
        void refreshCatalogue(queryClient, storeId);
      }
      return totals;
    },
  });
}

/** Resolves the code of a store's QR sheet and records the visit, which changes the order of the feed. */
export function useRecordVisit() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (qrSlug: string) => api.post('/visits', { body: { qrSlug } }),
    onSuccess: () => void invalidateOffers(queryClient),
  });
}
