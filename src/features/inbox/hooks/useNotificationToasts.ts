import type { NotificationTarget } from '@porchplate/contract';
import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useContext, useEffect } from 'react';
import { notificationsApi } from '../../../api/notifications';
import { serverEventReceived } from '../../../api/serverEventAction';
import { useToast } from '../../../components/Toast';
import { useAppDispatch } from '../../../store/hooks';
import { useOpenNotification } from './useOpenNotification';

function isChatOpen(route: Route<string> | undefined, target: NotificationTarget): boolean {
  return (
    target.type === 'chat' && route?.name === 'Chat' && (route.params as { orderId: string }).orderId === target.id
  );
}

/** Shows each new notification as a banner that opens its screen. */
export function useNotificationToasts(): void {
  const dispatch = useAppDispatch();
  const container = useContext(NavigationContainerRefContext);
  const showToast = useToast();
  const openNotification = useOpenNotification();

  useEffect(() => {
    async function showNotification(notificationId: string): Promise<void> {
      const { data: notification } = await dispatch(
        notificationsApi.endpoints.getNotification.initiate(notificationId, { subscribe: false }),
      );
      if (notification && !isChatOpen(container?.getCurrentRoute(), notification.target)) {
        showToast({
          kind: 'notification',
          title: notification.title,
          message: notification.body,
          onPress: () => openNotification(notification),
        });
      }
    }

    return dispatch(
      addListener({
        actionCreator: serverEventReceived,
        effect: ({ payload: event }) =>
          event.type === 'notification' ? showNotification(event.payload.notificationId) : undefined,
      }),
    );
  }, [dispatch, container, showToast, openNotification]);
}
