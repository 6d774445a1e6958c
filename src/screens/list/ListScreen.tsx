import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { HeaderCount } from '../../components/HeaderCount';
import { AddEntryField } from '../../components/list/AddEntryField';
import { EntryDialog } from '../../components/list/EntryDialog';
import { EntryRow } from '../../components/list/EntryRow';
import { ListSummary } from '../../components/list/ListSummary';
import { StoreHeading } from '../../components/list/StoreHeading';
import { SyncStatus } from '../../components/list/SyncStatus';
import {
  Button,
  EmptyState,
  OfflineBanner,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootNavigation } from '../../navigation/types';
import { useList, useListActions, useRefreshStaleList } from '../../services/list';
import { spacing } from '../../themes';
import type { ListEntry } from '../../utils/listEdits';
import { createListRows, type ListRowData } from '../../utils/listRows';

const UNDO_DURATION_MS = 8000;

const skeleton = (
  <>
    <SkeletonRows count={1} height={108} />
    <SkeletonRows count={5} height={60} />
  </>
);

export function ListScreen() {
  const { t } = useTranslation('list');
  const navigation = useNavigation<RootNavigation>();
  const { query, entries } = useList();
  const { updateItem, removeItems, insertItems } = useListActions();
  useFocusEffect(useRefreshStaleList());
  const [editedId, setEditedId] = useState<string | null>(null);
  const rows = useMemo(() => createListRows(entries), [entries]);
  const checkedEntries = entries.filter((entry) => entry.isChecked);
  const editedEntry = entries.find((entry) => entry.id === editedId);
  const isOnline = useIsOnline();
  // The list is editable offline and before its first load. It stays outside QueryBoundary, so that a change of
  // connection does not remount it and lose the scroll position.
  const isListShown = !isOnline || query.data !== undefined || entries.length > 0;
  const isStale = isOnline && query.isRefetchError;

  function removeWithUndo(removedEntries: ListEntry[], message: string) {
    setEditedId(null);
    removeItems(removedEntries);
    const undoRemoval = () => {
      insertItems(removedEntries);
      toast.dismiss(toastId);
    };
    const toastId = toast.info(message, {
      duration: UNDO_DURATION_MS,
      action: { label: t('undo'), onClick: undoRemoval },
    });
  }

  function renderRow(row: ListRowData) {
    if (row.type === 'store') return <StoreHeading store={row.store} total={row.total} />;
    return (
      <EntryRow
        entry={row.entry}
        onCheck={(isChecked) => updateItem(row.entry, { isChecked })}
        onEdit={() => setEditedId(row.entry.id)}
        onCompare={() => navigation.navigate('BestDeal', { listItemId: row.entry.id })}
      />
    );
  }

  const list = (
    <PagedList
      query={query}
      items={rows}
      gap={spacing.sm}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      header={
        entries.length > 0 ? (
          <ListSummary entries={entries} onCompare={() => navigation.navigate('ListComparison')} />
        ) : undefined
      }
      footer={
        checkedEntries.length > 0 ? (
          <Button
            variant="secondary"
            size="small"
            icon="broom"
            label={t('clearChecked')}
            onPress={() => removeWithUndo(checkedEntries, t('cleared'))}
          />
        ) : undefined
      }
      empty={
        <EmptyState
          icon="format-list-checks"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            icon: 'map-marker-radius',
            onPress: () => navigation.navigate('BuyerTabs', { screen: 'Nearby' }),
          }}
        />
      }
    />
  );

  const remainingCount = <HeaderCount value={entries.length - checkedEntries.length} label={t('toBuy')} />;

  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={t('title')} trailing={entries.length > 0 && remainingCount} />}
    >
      <AddEntryField />
      <SyncStatus />
      {isStale && (
        <OfflineBanner
          isOffline={false}
          updatedAt={query.dataUpdatedAt}
          onRetry={() => void query.refetch()}
        />
      )}
      {isListShown ? (
        list
      ) : (
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => null}
        </QueryBoundary>
      )}
      {editedEntry && (
        <EntryDialog
          entry={editedEntry}
          onChange={(changes) => updateItem(editedEntry, changes)}
          onRemove={() => removeWithUndo([editedEntry], t('removed'))}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}
