import type { Notification, NotificationTarget } from '@porchplate/contract';
import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMarkNotificationReadMutation } from '../../../api/notifications';

function getNavigationAction({ type, id }: NotificationTarget): NavigationAction {
  switch (type) {
    case 'order':
      return StackActions.push('Order', { orderId: id });
    case 'chat':
      return StackActions.push('Chat', { orderId: id });
    case 'listing':
      return StackActions.push('Listing', { listingId: id });
    case 'pickup_point':
      return StackActions.push('PickupPointEditor', { pickupPointId: id });
    case 'chef':
      return StackActions.push('ChefProfile', { chefId: id });
  }
}

export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationReadMutation();
  return useCallback(
    notification => {
      if (!notification.isRead) {
        markRead(notification.id);
      }
      navigation.dispatch(getNavigationAction(notification.target));
    },
    [navigation, markRead],
  );
}
