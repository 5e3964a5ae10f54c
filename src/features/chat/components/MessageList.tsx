import type { Message, Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useListMessagesInfiniteQuery } from '../../../api/messages';
import { listPageItems } from '../../../api/pages';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ScreenBody } from '../../../components/Screen';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useAppSelector } from '../../../store/hooks';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { buildChatRows, type ChatRow } from '../chatRows';
import { useMarkMessagesRead } from '../hooks/useMarkMessagesRead';
import { ChatSkeleton } from './ChatSkeleton';
import { OutboxMessageRow } from './OutboxMessageRow';
import { StoredMessageRow } from './StoredMessageRow';

const AUTOSCROLL_DISTANCE = 200;

interface MessageListProps {
  order: Order;
  otherPartyName: string;
  isChatOpen: boolean;
}

export function MessageList({ order, otherPartyName, isChatOpen }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  const query = useListMessagesInfiniteQuery(order.id);
  const outbox = useAppSelector(state => state.outbox);
  const messages = useMemo(() => listPageItems(query.currentData), [query.currentData]);
  const rows = useMemo(
    () =>
      buildChatRows(
        messages,
        outbox.filter(message => message.orderId === order.id),
      ),
    [messages, outbox, order.id],
  );
  const newestOutboxKey = rows.find(row => row.type === 'outbox')?.key;

  useMarkMessagesRead(order.id, messages.find(message => message.senderId !== user.id)?.id);

  useEffect(() => {
    if (newestOutboxKey) {
      listRef.current?.scrollToOffset({ offset: 0, animated: true });
    }
  }, [newestOutboxKey]);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  function renderRow({ item: row }: { item: ChatRow }): ReactElement {
    return (
      <View style={styles.row}>
        {row.type === 'outbox' ? (
          <OutboxMessageRow message={row.message} isChatOpen={isChatOpen} />
        ) : (
          <StoredMessageRow
            message={row.message}
            hasTimestamp={row.hasTimestamp}
            otherPartyName={otherPartyName}
            timeZone={order.timeZone}
            onSelect={setSelectedMessage}
          />
        )}
      </View>
    );
  }

  if (rows.length === 0 && !query.currentData) {
    return (
      <ScreenBody contentStyle={styles.placeholder}>
        {query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <ChatSkeleton />}
      </ScreenBody>
    );
  }
  if (rows.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          illustration="chat"
          title={isChatOpen ? t('chat.empty.title', { name: otherPartyName }) : t('chat.empty.closedTitle')}
          message={t(isChatOpen ? 'chat.empty.message' : 'chat.empty.closedMessage')}
        />
      </ScreenBody>
    );
  }

  const olderMessagesControl = (
    <Button
      variant="plain"
      label={t('chat.loadOlder')}
      onPress={loadOlderMessages}
      isLoading={query.isFetchingNextPage}
      requiresConnection
    />
  );

  return (
    <>
      {/* Inverted, so that the newest message stays in view when the keyboard shrinks the list. */}
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={0.5}
        ListFooterComponent={query.hasNextPage ? olderMessagesControl : null}
        // A new message scrolls into view only when the user is not reading older ones.
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_DISTANCE }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {selectedMessage && (
        <ActionSheet
          isOpen
          title={t('chat.messageMenu', { name: otherPartyName })}
          actions={[
            {
              icon: 'flag-outline',
              label: t('chat.report'),
              onPress: () => navigation.navigate('Report', { targetType: 'message', targetId: selectedMessage.id }),
            },
          ]}
          onClose={() => setSelectedMessage(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'flex-end' },
  list: { paddingVertical: SPACING.sm },
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
