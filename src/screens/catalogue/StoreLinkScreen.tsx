import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ITEM_ROW_HEIGHT } from '../../components/catalogue/ItemRow';
import { EmptyState, ErrorState, Screen, ScreenHeader, SkeletonRows } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage, isApiError } from '../../services/api';
import { useRecordVisit } from '../../services/catalogue';
import { formatStoreCode } from '../../utils/storeCode';

/** Records the visit that a store's QR code stands for, then gives way to the catalogue. */
export function StoreLinkScreen({ route, navigation }: ScreenProps<'StoreLink'>) {
  const { qrSlug } = route.params;
  const { t } = useTranslation('catalogue');
  const { mutate: recordVisit, error } = useRecordVisit();

  const openCatalogue = useCallback(
    () =>
      recordVisit(qrSlug, {
        onSuccess: ({ store }) => navigation.replace('Catalogue', { storeId: store.id }),
      }),
    [navigation, qrSlug, recordVisit],
  );
  useEffect(openCatalogue, [openCatalogue]);

  function renderState() {
    if (!error) return <SkeletonRows count={5} height={ITEM_ROW_HEIGHT} />;
    if (!isApiError(error, 'store_closed', 'not_found', 'validation_failed')) {
      return (
        <ErrorState
          message={getErrorMessage(error)}
          isOffline={isApiError(error, 'offline')}
          onRetry={openCatalogue}
        />
      );
    }
    const isClosed = isApiError(error, 'store_closed');
    return (
      <EmptyState
        icon={isClosed ? 'store-off' : 'qrcode-remove'}
        title={t(isClosed ? 'link.closedTitle' : 'link.unknownTitle')}
        message={t(isClosed ? 'link.closedMessage' : 'link.unknownMessage')}
        action={{
          label: t('link.scanAgain'),
          icon: 'qrcode-scan',
          onPress: () =>
            navigation.replace('CatalogueScanner', { code: isClosed ? undefined : formatStoreCode(qrSlug) }),
        }}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>{renderState()}</Screen>
  );
}
