import { EmptyState, PagedList } from '../../components/data';
import { Screen } from '../../components/layout';
import { useMarkReadOnLeave, useNotifications } from '../../hooks/account/useNotifications';
import { NotificationCard } from './components/NotificationCard';

export function NotificationsScreen() {
  const notifications = useNotifications();
  useMarkReadOnLeave(notifications.items);
  return (
    <Screen title="Notifications" scroll={false}>
      <PagedList
        query={notifications}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            message="News about your bookings, payments and claims shows up here."
          />
        }
      />
    </Screen>
  );
}
