import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useGetUnreadCountQuery } from '../api/notifications';
import { useListOrdersInfiniteQuery } from '../api/orders';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { DiscoverScreen } from '../features/discover/screens/DiscoverScreen';
import { InboxScreen } from '../features/inbox/screens/InboxScreen';
import { OwnListingListScreen } from '../features/listingEditor/screens/OwnListingListScreen';
import { OrderListScreen } from '../features/orders/screens/OrderListScreen';
import { PickupPointListScreen } from '../features/pickupPoints/screens/PickupPointListScreen';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { useMode } from '../hooks/useMode';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const mode = useMode();
  const { data: unread } = useGetUnreadCountQuery();
  // This subscription keeps each open order's pin and pickup code in the offline cache.
  useListOrdersInfiniteQuery({ role: 'customer', state: 'active' });

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {mode === 'chef' ? (
        <>
          <Tab.Screen name="Today" component={DashboardScreen} />
          <Tab.Screen name="Dishes" component={OwnListingListScreen} />
          <Tab.Screen name="Points" component={PickupPointListScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name="Discover" component={DiscoverScreen} />
          <Tab.Screen name="Orders" component={OrderListScreen} />
        </>
      )}
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: unread?.unreadCount }} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
