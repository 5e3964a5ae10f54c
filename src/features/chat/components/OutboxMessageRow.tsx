import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendMessageMutation } from '../../../api/messages';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useAppDispatch } from '../../../store/hooks';
import { messageDiscarded, type OutboxMessage } from '../outboxSlice';
import { MessageBubble } from './MessageBubble';

export function OutboxMessageRow({
  message,
  isChatOpen,
}: {
  message: OutboxMessage;
  isChatOpen: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sendMessage] = useSendMessageMutation();
  const getErrorMessage = useErrorMessage();
  const { error, ...draft } = message;

  return (
    <Column gap="xs">
      <MessageBubble
        variant="pending"
        body={draft.body}
        accessibilityLabel={t('chat.ownMessage', { body: draft.body })}
      />
      <Text variant="caption" color={error ? 'danger' : 'textMuted'} align="right" role={error ? 'alert' : undefined}>
        {error ? t('chat.notSent', { reason: getErrorMessage(error) }) : t('chat.sending')}
      </Text>
      {error && (
        <Row justify="flex-end" isWrapping>
          <Button
            variant="plainDanger"
            size="small"
            label={t('chat.discard')}
            onPress={() => dispatch(messageDiscarded(draft.idempotencyKey))}
          />
          {isChatOpen && (
            <Button
              variant="secondary"
              size="small"
              icon="refresh"
              label={t('chat.retry')}
              onPress={() => sendMessage(draft)}
              requiresConnection
            />
          )}
        </Row>
      )}
    </Column>
  );
}
