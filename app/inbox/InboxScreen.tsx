import { type ReactElement, useState } from 'react';
import { ContributionList } from '@/components/screen/ContributionList';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterPills } from '@/components/ui/FilterPills';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useContributions } from '@/hooks/useContributions';
import { useOperation } from '@/hooks/useOperation';
import { usePagedReplicaQuery, useReplicaFactory, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import {
  buildMarkAllRead,
  countNotifications,
  listNotifications,
  type NotificationFilter,
} from '@/models/notifications';
import { NotificationRow } from './NotificationRow';
import { PermissionPrompt } from './PermissionPrompt';

export function InboxScreen(): ReactElement {
  const t = useTranslate();
  const createReplica = useReplicaFactory();
  const { getNow } = useSession().workspace;
  const { queueWrite } = useWrites();
  const sections = useContributions((feature) => feature.inboxSections);
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const notifications = usePagedReplicaQuery(listNotifications, filter);
  const counts = useReplicaQuery(countNotifications).data ?? { all: 0, unread: 0 };
  const markAllRead = useOperation(async () => {
    const request = await buildMarkAllRead(createReplica(), getNow());
    if (request) await queueWrite(request);
  });

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={counts.unread > 0 ? t('inbox.unreadCount', { count: counts.unread }) : undefined}
      leading="menu"
    >
      <ScreenContent>
        <PermissionPrompt />
        <ContributionList entries={sections} />
        {counts.all > 0 && (
          <>
            <SectionHeader
              title={t('inbox.notifications')}
              action={counts.unread > 0 && { label: t('inbox.markAllRead'), onPress: markAllRead.run }}
            />
            <FilterPills
              value={filter}
              onChange={setFilter}
              options={[
                { value: 'all', label: t('common.all'), count: counts.all },
                { value: 'unread', label: t('inbox.unread'), count: counts.unread },
              ]}
            />
          </>
        )}
        {!notifications.data && <QueryFallback query={notifications} />}
        <RowGroup>
          {notifications.data?.map((notification) => (
            <NotificationRow key={notification.id} notification={notification} />
          ))}
        </RowGroup>
        {notifications.hasNextPage && <TextButton label={t('inbox.showOlder')} onPress={notifications.loadMore} />}
        {notifications.data?.length === 0 && (
          <EmptyState icon="notifications-outline" title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />
        )}
      </ScreenContent>
    </Screen>
  );
}
