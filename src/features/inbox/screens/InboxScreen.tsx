import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetUnreadCountQuery,
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '../../../api/notifications';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useMode } from '../../../hooks/useMode';
import { NotificationRow } from '../components/NotificationRow';
import { useOpenNotification } from '../hooks/useOpenNotification';

function EmptyInbox(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isChefMode = useMode() === 'chef';
  return (
    <EmptyState
      illustration="bell"
      title={t('inbox.empty.title')}
      message={t('inbox.empty.message')}
      action={{
        label: t(isChefMode ? 'inbox.empty.viewDishes' : 'inbox.empty.findDish'),
        onPress: () => navigation.navigate('Tabs', { screen: isChefMode ? 'Dishes' : 'Discover' }),
      }}
    />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const notifications = useListNotificationsInfiniteQuery();
  const { data: unread } = useGetUnreadCountQuery();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  const openNotification = useOpenNotification();
  const showError = useErrorToast();

  const header = (
    <TabHeader title={t('inbox.title')}>
      {Boolean(unread?.unreadCount) && (
        <Button
          variant="tonal"
          size="small"
          label={t('inbox.markAllRead')}
          onPress={() => markAllRead().unwrap().catch(showError)}
          requiresConnection
        />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <PagedList
        query={notifications}
        getKey={notification => notification.id}
        renderItem={({ item }) => <NotificationRow notification={item} onPress={() => openNotification(item)} />}
        empty={<EmptyInbox />}
      />
    </Screen>
  );
}
