import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useMarkNoticesRead, useNotices, type Notice } from '../../services/notices';
import { formatRecentTime } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { getNoticeTitle } from '../../utils/notices';
import { getRewardSummary } from '../../utils/rewards';

const KIND_STYLES = {
  gift: { icon: 'gift', color: 'primary' },
  redemption: { icon: 'check-decagram', color: 'success' },
  redemption_undone: { icon: 'undo-variant', color: 'warning' },
  coupon_moved: { icon: 'store-marker', color: 'warning' },
} as const;

function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }) {
  const { t } = useTranslation('notices');
  const { icon, color } = KIND_STYLES[notice.kind];
  // The title of a gift names its sender in place of the brand.
  const subject = joinDetails([notice.kind === 'gift' && notice.brandName, getRewardSummary(notice.reward)]);
  const unreadBadge = (
    <View>
      <Badge label={t('new')} color={color} />
    </View>
  );
  return (
    <ListRow
      icon={icon}
      color={color}
      accent={notice.isRead ? 'surfaceRaised' : color}
      title={getNoticeTitle(notice)}
      subtitle={`${subject}\n${formatRecentTime(notice.createdAt)}`}
      trailing={notice.isRead ? undefined : unreadBadge}
      onPress={onPress}
    />
  );
}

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
      <QueryBoundary query={query} skeleton={<SkeletonRows count={5} height={80} />}>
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
