import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { showErrorToast } from '../../components/toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDashboardQuery } from '../../reducers/dashboardApi';
import {
  useMarkAllReadMutation,
  useNotificationsInfiniteQuery,
} from '../../reducers/notificationsApi';
import { itemsOf } from '../../reducers/paging';
import { NotificationCard } from './components/NotificationCard';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const pages = useNotificationsInfiniteQuery();
  const notifications = useMemo(
    () => pages.data && itemsOf(pages.data),
    [pages.data],
  );
  const unread = useDashboardQuery().data?.unreadNotifications ?? 0;
  const [markAllRead, marking] = useMarkAllReadMutation();

  return (
    <Screen>
      <Header leading='none' title={t('title')}>
        {unread > 0 && (
          <IconButton
            icon='check-all'
            label={t('markAllRead')}
            disabled={!isOnline || marking.isLoading}
            onPress={() => void markAllRead().unwrap().catch(showErrorToast)}
          />
        )}
      </Header>
      <OfflineBanner />
      <PagedList
        pages={pages}
        items={notifications}
        renderItem={notification => (
          <NotificationCard notification={notification} />
        )}
        empty={
          <EmptyState
            icon='bell-outline'
            title={t('empty.title')}
            body={t('empty.body')}
          />
        }
        className='gap-2 p-4'
      />
    </Screen>
  );
}
