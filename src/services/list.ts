import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo } from 'react';
import { toast } from 'sonner-native';
import { i18n } from '../i18n';
import {
  applyPendingEdits,
  type ListItem,
  type ListItemChanges,
  type ListProduct,
  type PendingEdit,
} from '../utils/listEdits';
import { api, type Schemas } from './api';
import { getListQueue, listKey, updateListQueue, useListQueue, type ListRefusal } from './listSync';

export const MAX_LIST_ITEM_COUNT = 500;
export const MAX_LIST_QUANTITY = 99;
export const MAX_LIST_NAME_LENGTH = 200;

/** `entries` is the server's list with the pending edits applied. */
export function useList() {
  const query = useQuery({
    queryKey: listKey,
    queryFn: async ({ signal }) => (await api.get('/list', { signal })).items,
    meta: { persist: true },
  });
  const { edits } = useListQueue();
  const entries = useMemo(() => applyPendingEdits(query.data ?? [], edits), [query.data, edits]);
  return { query, entries };
}

/** For the List tab, which stays mounted while prices change. */
export function useRefreshStaleList(): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () => void queryClient.refetchQueries({ queryKey: listKey, stale: true }, { cancelRefetch: false }),
    [queryClient],
  );
}

export interface ProductSwitch {
  itemId: string;
  name: string;
  product: ListProduct;
  packCount: number;
}

function createListActions(queryClient: QueryClient) {
  function enqueueEdits(edits: PendingEdit[]): void {
    updateListQueue(queryClient, { edits: [...getListQueue(queryClient).edits, ...edits] });
  }

  function getEntries() {
    return applyPendingEdits(
      queryClient.getQueryData<ListItem[]>(listKey) ?? [],
      getListQueue(queryClient).edits,
    );
  }

  /** Returns false, with a message to the user, if `items` do not fit. */
  function insertItems(items: ListItem[]): boolean {
    if (getEntries().length + items.length > MAX_LIST_ITEM_COUNT) {
      toast.error(i18n.t('list:errors.list_full', { limit: MAX_LIST_ITEM_COUNT }));
      return false;
    }
    enqueueEdits(items.map((item) => ({ id: randomUUID(), type: 'add', item })));
    return true;
  }

  function addItem(name: string, product: ListProduct | null = null, quantity = 1): boolean {
    const addedAt = new Date().toISOString();
    return insertItems([{ id: randomUUID(), name, product, quantity, isChecked: false, addedAt }]);
  }

  function updateItem(item: ListItem, changes: ListItemChanges): void {
    enqueueEdits([{ id: randomUUID(), type: 'update', item, changes }]);
  }

  function removeItems(items: ListItem[]): void {
    enqueueEdits(items.map((item) => ({ id: randomUUID(), type: 'remove', item })));
  }

  /** Points each entry at the product of its offer, in the number of packs that covers it. */
  function switchProducts(offers: ProductSwitch[]): void {
    const entries = getEntries();
    const edits = offers.flatMap(({ itemId, name, product, packCount }): PendingEdit[] => {
      const item = entries.find((entry) => entry.id === itemId);
      if (!item || item.product?.catalogueItemId === product.catalogueItemId) return [];
      return [{ id: randomUUID(), type: 'update', item, changes: { name, product, quantity: packCount } }];
    });
    enqueueEdits(edits);
  }

  function dismissRefusals(code: ListRefusal['code']): void {
    const refusals = getListQueue(queryClient).refusals.filter((refusal) => refusal.code !== code);
    updateListQueue(queryClient, { refusals });
  }

  return { getEntries, addItem, insertItems, updateItem, removeItems, switchProducts, dismissRefusals };
}

/** Every action applies at once and is sent when there is a connection. */
export function useListActions() {
  const queryClient = useQueryClient();
  return useMemo(() => createListActions(queryClient), [queryClient]);
}

interface CatalogueListItem {
  id: string;
  name: string;
  price: Schemas['Money'];
  imageUrl: string | null;
}

function findUncheckedEntry(entries: ListItem[], catalogueItemId: string) {
  return entries.find((entry) => !entry.isChecked && entry.product?.catalogueItemId === catalogueItemId);
}

/** The list as a catalogue sees it. A checked entry has been bought, so it counts as not on the list. */
export function useCatalogueList() {
  const { entries } = useList();
  const actions = useListActions();

  /** A `quantity` of 0 removes the entry. Returns false if the list is full. */
  function setQuantity(
    { id, name, price, imageUrl }: CatalogueListItem,
    store: { id: string; name: string; brandName: string },
    quantity: number,
  ): boolean {
    const entry = findUncheckedEntry(actions.getEntries(), id);
    if (entry && quantity === 0) actions.removeItems([entry]);
    if (entry && quantity > 0) actions.updateItem(entry, { quantity });
    if (entry || quantity === 0) return true;
    const storeFields = { storeId: store.id, storeName: store.name, brandName: store.brandName };
    return actions.addItem(
      name,
      { catalogueItemId: id, price, imageUrl, isSoldOut: false, ...storeFields },
      quantity,
    );
  }

  const getQuantity = (catalogueItemId: string) =>
    findUncheckedEntry(entries, catalogueItemId)?.quantity ?? 0;
  return { getQuantity, setQuantity };
}
