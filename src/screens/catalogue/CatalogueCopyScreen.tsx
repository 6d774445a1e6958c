import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import {
  AppText,
  Banner,
  Button,
  Checkbox,
  PagedList,
  Panel,
  Screen,
  ScreenHeader,
  SectionLabel,
  Toggle,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/api';
import { useCopyCatalogue } from '../../services/catalogue';
import { useOwnedStores } from '../../services/partner';

export function CatalogueCopyScreen({ route, navigation }: ScreenProps<'CatalogueCopy'>) {
  const { t } = useTranslation(['catalogue', 'common']);
  const stores = useOwnedStores();
  const copyCatalogue = useCopyCatalogue(route.params.storeId);
  const source = stores.find(({ id }) => id === route.params.storeId);
  const otherStores = stores.filter((store) => store !== source);
  const eligibleIds = otherStores.filter(({ currency }) => currency === source?.currency).map(({ id }) => id);
  const [storeIds, setStoreIds] = useState(eligibleIds.length === 1 ? eligibleIds : []);
  const [updatesExistingItems, setUpdatesExistingItems] = useState(false);

  function finishCopy({ createdCount, updatedCount }: { createdCount: number; updatedCount: number }) {
    toast.success(t('copy.done', { createdCount, updatedCount }));
    navigation.goBack();
  }

  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={t('tools.CatalogueCopy')} onBack={navigation.goBack} />}
      footer={
        <>
          {copyCatalogue.error && <Banner message={getErrorMessage(copyCatalogue.error)} />}
          <Button
            icon="content-copy"
            label={t('copy.submit')}
            disabled={storeIds.length === 0}
            isLoading={copyCatalogue.isPending}
            onPress={() =>
              copyCatalogue.mutate({ storeIds, updatesExistingItems }, { onSuccess: finishCopy })
            }
          />
        </>
      }
    >
      <PagedList
        items={otherStores}
        getKey={({ id }) => id}
        header={
          <>
            <AppText color="textMuted">{t('copy.intro', { name: source?.name })}</AppText>
            <Panel>
              <Toggle
                label={t('copy.updateExisting')}
                description={t('copy.updateExistingHint')}
                value={updatesExistingItems}
                onChange={setUpdatesExistingItems}
              />
            </Panel>
            <SectionLabel title={t('common:tabs.Stores')} />
            {eligibleIds.length > 1 && (
              <Checkbox
                label={t('copy.allStores')}
                value={storeIds.length === eligibleIds.length}
                onChange={(isChecked) => setStoreIds(isChecked ? eligibleIds : [])}
              />
            )}
          </>
        }
        renderItem={({ id, name, currency }) => (
          <Panel accent={storeIds.includes(id) ? 'primary' : 'outline'}>
            <Checkbox
              label={name}
              description={eligibleIds.includes(id) ? undefined : t('copy.otherCurrency', { currency })}
              disabled={!eligibleIds.includes(id)}
              value={storeIds.includes(id)}
              onChange={(isChecked) =>
                setStoreIds(isChecked ? [...storeIds, id] : storeIds.filter((storeId) => storeId !== id))
              }
            />
          </Panel>
        )}
      />
    </Screen>
  );
}
