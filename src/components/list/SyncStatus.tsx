import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MAX_LIST_ITEM_COUNT, useListActions } from '../../services/list';
import { useListQueue, type ListRefusal } from '../../services/listSync';
import { Banner } from '../ui';

const MAX_NAMED_COUNT = 3;

/** "Milk, Bread, Eggs +2". */
function listRefusedNames(refusals: ListRefusal[], code: ListRefusal['code']): string {
  const names = refusals.filter((refusal) => refusal.code === code).map((refusal) => refusal.name);
  const text = names.slice(0, MAX_NAMED_COUNT).join(', ');
  return names.length > MAX_NAMED_COUNT ? `${text} +${names.length - MAX_NAMED_COUNT}` : text;
}

/** Reports a missing connection, and the edits that the server refused, one reason at a time. */
export function SyncStatus() {
  const { t } = useTranslation(['list', 'common']);
  const { refusals } = useListQueue();
  const { dismissRefusals } = useListActions();
  const isOnline = useIsOnline();
  const [refusal] = refusals;
  return (
    <>
      {refusal && (
        <Banner
          color="error"
          message={t('refused', {
            name: listRefusedNames(refusals, refusal.code),
            reason: t(`errors.${refusal.code}`, { limit: MAX_LIST_ITEM_COUNT }),
          })}
          action={{ label: t('common:close'), onPress: () => dismissRefusals(refusal.code) }}
        />
      )}
      {!isOnline && <Banner icon="wifi-off" message={t('offline')} />}
    </>
  );
}
