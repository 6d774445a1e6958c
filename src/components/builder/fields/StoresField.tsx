import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import { useOwnedStores } from '../../../services/partner';
import { normalizeSearchText } from '../../../utils/text';
import { useStoresText } from '../../campaigns/useStoresText';
import { AppText, Button, Checkbox, Dialog, Field, SearchField } from '../../ui';
import { PickerButton } from './PickerButton';

const MAX_UNSEARCHED_STORE_COUNT = 8;

function StoreChecklist({ storeIds, onChange }: { storeIds: string[]; onChange: (ids: string[]) => void }) {
  const { t } = useTranslation(['builder', 'ui', 'common']);
  const stores = useOwnedStores();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeSearchText(query);
  const matches = stores.filter(({ name }) => normalizeSearchText(name).includes(normalizedQuery));
  const hasMixedCurrencies = stores.some(({ currency }) => currency !== stores[0]?.currency);
  const selectedIds = new Set(storeIds);

  /** Keeps the brand's store order, because the first store decides the currency. */
  function setSelected(changedStores: { id: string }[], isSelected: boolean): void {
    const changedIds = new Set(changedStores.map(({ id }) => id));
    const ids = stores.map(({ id }) => id);
    onChange(ids.filter((id) => (changedIds.has(id) ? isSelected : selectedIds.has(id))));
  }

  return (
    <>
      {stores.length > MAX_UNSEARCHED_STORE_COUNT && (
        <SearchField label={t('common:search')} value={query} onChangeText={setQuery} />
      )}
      {matches.length > 1 && (
        <Checkbox
          label={t('stores.selectAll')}
          value={matches.every(({ id }) => selectedIds.has(id))}
          onChange={(isSelected) => setSelected(matches, isSelected)}
        />
      )}
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={<AppText color="textMuted">{t('ui:noMatches')}</AppText>}
        renderItem={({ item: store }) => (
          <Checkbox
            label={store.name}
            description={hasMixedCurrencies ? store.currency : undefined}
            value={selectedIds.has(store.id)}
            onChange={(isSelected) => setSelected([store], isSelected)}
          />
        )}
      />
    </>
  );
}

export function StoresField() {
  const { t } = useTranslation(['builder', 'common']);
  const { field, fieldState } = useController({ control: useBuilderForm().control, name: 'storeIds' });
  const [isOpen, setIsOpen] = useState(false);
  const text = useStoresText(field.value);
  const closeDialog = () => setIsOpen(false);
  return (
    <Field label={t('stores.label')} error={fieldState.error?.message}>
      <PickerButton
        label={t('stores.label')}
        text={text}
        icon="store-edit"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={t('stores.label')}
        onClose={closeDialog}
        scrolls={false}
        actions={<Button label={t('common:done')} onPress={closeDialog} />}
      >
        <StoreChecklist storeIds={field.value} onChange={field.onChange} />
      </Dialog>
    </Field>
  );
}
