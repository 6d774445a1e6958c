import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useExportAccount } from '../../services/account';
import { getErrorMessage } from '../../services/api';
import { Icon, ListRow, Spinner } from '../ui';

export function ExportRow() {
  const { t } = useTranslation('profile');
  const exportAccount = useExportAccount();

  function startExport() {
    if (exportAccount.isPending) return;
    exportAccount.mutate(undefined, { onError: (error) => toast.error(getErrorMessage(error)) });
  }

  return (
    <ListRow
      icon="database-export"
      title={t('export.title')}
      subtitle={t('export.description')}
      trailing={
        exportAccount.isPending ? <Spinner /> : <Icon name="share-variant" size={20} color="textMuted" />
      }
      onPress={startExport}
    />
  );
}
