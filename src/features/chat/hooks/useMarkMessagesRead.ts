import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMarkMessagesReadMutation } from '../../../api/messages';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** Marks the chat read at each received message, but only while the user can see it. */
export function useMarkMessagesRead(orderId: string, newestReceivedMessageId: string | undefined): void {
  const [markMessagesRead] = useMarkMessagesReadMutation();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (newestReceivedMessageId && isVisible && isOnline) {
      markMessagesRead(orderId);
    }
  }, [orderId, newestReceivedMessageId, isVisible, isOnline, markMessagesRead]);
}
