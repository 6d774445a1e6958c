import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PickedFile } from '../../device/types';
import type { ImportedItem } from '../../services/menuImport';
import { usePartner } from '../../services/partner';
import { spacing } from '../../themes';
import {
  appendRow,
  createReviewRows,
  editRow,
  filterRows,
  toggleRow,
  type ReviewFilter,
  type ReviewRow,
  type RowEdit,
} from '../../utils/menuReview';
import { Button, IconButton, PagedList, Screen, SectionLabel, useAnnouncement } from '../ui';
import { PhotoDialog } from './PhotoDialog';
import { ReviewRowView } from './ReviewRowView';
import { ReviewSummary } from './ReviewSummary';
import { RowEditorDialog } from './RowEditorDialog';
import { SaveFooter } from './SaveFooter';
import { StepHeader } from './StepHeader';

interface ReviewStepProps {
  storeId: string;
  items: ImportedItem[];
  photos: PickedFile[];
  onClose: () => void;
  onSaved: () => void;
}

export function ReviewStep({ storeId, items, photos, onClose, onSaved }: ReviewStepProps) {
  const { t } = useTranslation('menuImport');
  const stores = usePartner().data?.stores ?? [];
  const store = stores.find(({ id }) => id === storeId);
  const [rows, setRows] = useState(() => createReviewRows(items));
  const [chosenFilter, setChosenFilter] = useState<ReviewFilter>('all');
  const [editor, setEditor] = useState<{ row?: ReviewRow } | null>(null);
  const [isShowingPhotos, setIsShowingPhotos] = useState(false);
  useAnnouncement(t('steps.review'));

  // Checking the last doubtful row empties that filter.
  const filter = filterRows(rows, chosenFilter).length > 0 ? chosenFilter : 'all';
  const visibleRows = filterRows(rows, filter);

  function applyEdit(edit: RowEdit) {
    setRows(editor?.row ? editRow(rows, editor.row.id, edit) : appendRow(rows, edit));
    setEditor(null);
  }

  function renderRow(row: ReviewRow, index: number) {
    const startsCategory = row.categoryName !== (visibleRows[index - 1]?.categoryName ?? '');
    return (
      <>
        {startsCategory && (
          <View style={styles.category}>
            <SectionLabel title={row.categoryName || t('review.noCategory')} />
          </View>
        )}
        <ReviewRowView
          row={row}
          onToggle={() => setRows(toggleRow(rows, row.id))}
          onEdit={() => setEditor({ row })}
        />
      </>
    );
  }

  const photoButton = (
    <IconButton icon="image" label={t('review.showPhotos')} onPress={() => setIsShowingPhotos(true)} />
  );
  return (
    <Screen
      layout="list"
      header={
        <StepHeader step="review" onClose={onClose} trailing={photos.length > 0 ? photoButton : undefined} />
      }
      footer={store && <SaveFooter rows={rows} store={store} stores={stores} onSaved={onSaved} />}
    >
      <PagedList
        items={visibleRows}
        getKey={(row) => row.id}
        renderItem={renderRow}
        gap={spacing.sm}
        header={<ReviewSummary rows={rows} filter={filter} onFilterChange={setChosenFilter} />}
        footer={
          filter === 'all' ? (
            <Button variant="ghost" icon="plus" label={t('review.add')} onPress={() => setEditor({})} />
          ) : undefined
        }
      />
      {editor && store && (
        <RowEditorDialog
          row={editor.row}
          currency={store}
          onSave={applyEdit}
          onClose={() => setEditor(null)}
        />
      )}
      {isShowingPhotos && <PhotoDialog photos={photos} onClose={() => setIsShowingPhotos(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ category: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
