import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RedemptionRow } from '../../components/counter/RedemptionRow';
import { UndoDialog } from '../../components/counter/UndoDialog';
import {
  EmptyState,
  InfoLine,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { usePartner } from '../../services/partner';
import { useTodayRedemptions, type Redemption } from '../../services/redemptions';

export function RedemptionLogScreen({ route, navigation }: ScreenProps<'RedemptionLog'>) {
  const { t } = useTranslation('counter');
  const { storeId } = route.params;
  const store = usePartner().data?.stores.find(({ id }) => id === storeId);
  const query = useTodayRedemptions(storeId);
  const [undoTarget, setUndoTarget] = useState<Redemption | null>(null);
  return (
    <Screen layout="list" header={<ScreenHeader title={t('log.title')} onBack={navigation.goBack} />}>
      {store && <InfoLine icon="storefront" text={store.name} />}
      <QueryBoundary query={query} skeleton={<SkeletonRows count={6} height={68} />}>
        {(redemptions) => (
          <PagedList
            items={redemptions}
            query={query}
            getKey={({ id }) => id}
            renderItem={(redemption) => <RedemptionRow redemption={redemption} onUndo={setUndoTarget} />}
            empty={
              <EmptyState
                icon="history"
                title={t('log.emptyTitle')}
                message={t('log.emptyMessage')}
                action={{ label: t('log.emptyAction'), icon: 'qrcode-scan', onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryBoundary>
      {undoTarget && <UndoDialog redemption={undoTarget} onClose={() => setUndoTarget(null)} />}
    </Screen>
  );
}
