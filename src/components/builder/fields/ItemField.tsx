import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCatalogueItems } from '../../../services/catalogue';
import { ChipGroup, FormTextField } from '../../ui';

const MAX_SUGGESTION_COUNT = 8;

function ItemSuggestions({ storeId }: { storeId: string }) {
  const { t } = useTranslation('builder');
  const { control, setValue } = useBuilderForm();
  const itemName = useWatch({ control, name: 'reward.itemName' });
  const query = useDebouncedValue(itemName.trim());
  const { data: items = [] } = useCatalogueItems(storeId, { query: query || undefined });
  const names = [...new Set(items.map(({ name }) => name))].slice(0, MAX_SUGGESTION_COUNT);
  if (names.length === 0) return null;
  return (
    <ChipGroup
      label={t('reward.suggestions')}
      options={names.map((name) => ({ value: name, label: name }))}
      value={itemName}
      onChange={(name) => setValue('reward.itemName', name, { shouldValidate: true })}
    />
  );
}

/** The item that the reward applies to, with suggestions from the first target store's catalogue. */
export function ItemField() {
  const { t } = useTranslation('builder');
  const { control } = useBuilderForm();
  const [rewardType, [storeId]] = useWatch({ control, name: ['reward.type', 'storeIds'] });
  return (
    <>
      <FormTextField
        control={control}
        name="reward.itemName"
        label={t(rewardType === 'freeItem' ? 'reward.freeItemName' : 'reward.itemName')}
        maxLength={120}
      />
      {storeId !== undefined && <ItemSuggestions storeId={storeId} />}
    </>
  );
}
