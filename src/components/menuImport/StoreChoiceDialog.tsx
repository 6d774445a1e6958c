import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { PartnerStore } from '../../services/partner';
import { AppText, Button, Checkbox, Dialog } from '../ui';

interface StoreChoiceDialogProps {
  stores: PartnerStore[];
  storeIds: string[];
  onChange: (storeIds: string[]) => void;
  onClose: () => void;
}

export function StoreChoiceDialog({ stores, storeIds, onChange, onClose }: StoreChoiceDialogProps) {
  const { t } = useTranslation(['menuImport', 'common']);
  return (
    <Dialog
      visible
      scrolls={false}
      title={t('stores.title')}
      onClose={onClose}
      actions={<Button icon="check" label={t('common:done')} onPress={onClose} />}
    >
      <AppText color="textMuted">{t('stores.hint')}</AppText>
      <Checkbox
        label={t('stores.all')}
        value={storeIds.length === stores.length}
        onChange={(isChecked) => onChange(isChecked ? stores.map((store) => store.id) : [])}
      />
      <FlatList
        data={stores}
        extraData={storeIds}
        keyExtractor={(store) => store.id}
        renderItem={({ item: store }) => (
          <Checkbox
            label={store.name}
            value={storeIds.includes(store.id)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...storeIds, store.id] : storeIds.filter((id) => id !== store.id))
            }
          />
        )}
      />
    </Dialog>
  );
}
