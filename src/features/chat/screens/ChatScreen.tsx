import { IN_PROGRESS_STATUSES } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useOrder } from '../../../hooks/useOrder';
import { useUserName } from '../../../hooks/useUserName';
import type { ScreenProps } from '../../../navigation/types';
import { getOrderRole, getOtherParty } from '../../orders/orderParties';
import { ChatSkeleton } from '../components/ChatSkeleton';
import { MessageComposer } from '../components/MessageComposer';
import { MessageList } from '../components/MessageList';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { order, error, refetch } = useOrder(orderId);
  const user = useCurrentUser();
  const getUserName = useUserName();

  if (!order) {
    return (
      <Screen header={<StackHeader title={t('chat.title')} />}>
        <ScreenBody>{error ? <ErrorState error={error} onRetry={refetch} /> : <ChatSkeleton />}</ScreenBody>
      </Screen>
    );
  }

  const role = getOrderRole(order, user.id);
  const otherPartyName = getUserName(getOtherParty(order, role));
  const isChatOpen = IN_PROGRESS_STATUSES.includes(order.status);

  const header = (
    <StackHeader title={otherPartyName} subtitle={`${order.quantity}× ${order.listingName}`}>
      <IconButton
        icon="receipt-text-outline"
        label={t('chat.viewOrder')}
        onPress={() => navigation.navigate('Order', { orderId }, { pop: true })}
      />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <MessageList order={order} otherPartyName={otherPartyName} isChatOpen={isChatOpen} />
      {isChatOpen ? (
        <MessageComposer orderId={orderId} role={role} />
      ) : (
        <ScreenFooter>
          <Notice
            tone="neutral"
            icon="lock-outline"
            message={t(order.status === 'requested' ? 'chat.notOpenYet' : 'chat.closed')}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
