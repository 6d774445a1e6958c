import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '../../components/notices/NoticeRow';
import {
  EmptyState,
  IconButton,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useMarkNoticesRead, useNotices } from '../../services/notices';

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t } = useTranslation('notices');
  const query = useNotices();
  const { mutate: markRead } = useMarkNoticesRead();
  const latestUnreadId = query.data?.find(({ isRead }) => !isRead)?.id;

  useEffect(() => {
    if (latestUnreadId !== undefined) markRead(latestUnreadId);
  }, [latestUnreadId, markRead]);

  const settingsButton = (
    <IconButton
      icon="cog"
      label={t('settings.open')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} trailing={settingsButton} />}
    >
      <QueryBoundary query={query} skeleton={<SkeletonRows count={5} height={100} />}>
        {(notices) => (
          <PagedList
            items={notices}
            query={query}
            getKey={({ id }) => String(id)}
            renderItem={(notice) => (
              <NoticeRow
                notice={notice}
                onPress={() => navigation.navigate('Coupon', { couponId: notice.couponId })}
              />
            )}
            empty={
              <EmptyState
                icon="bell-outline"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('empty.action'), onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
