import type { Message } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';
import { MessageBubble } from './MessageBubble';

interface StoredMessageRowProps {
  message: Message;
  hasTimestamp: boolean;
  otherPartyName: string;
  timeZone: string;
  /** Called for a received message. */
  onSelect(message: Message): void;
}

export function StoredMessageRow(props: StoredMessageRowProps): ReactElement {
  const { message, hasTimestamp, otherPartyName: name, timeZone, onSelect } = props;
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isOwn = message.senderId === useCurrentUser().id;
  const { body } = message;

  return (
    <>
      {hasTimestamp && (
        <Text variant="caption" color="textMuted" align="center" style={styles.timestamp}>
          {formatDayAndTime(message.createdAt, timeZone)}
        </Text>
      )}
      <MessageBubble
        body={body}
        variant={isOwn ? 'sent' : 'received'}
        accessibilityLabel={isOwn ? t('chat.ownMessage', { body }) : t('chat.receivedMessage', { name, body })}
        onPress={isOwn ? undefined : () => onSelect(message)}
      />
    </>
  );
}

const styles = StyleSheet.create({ timestamp: { marginTop: SPACING.sm, marginBottom: SPACING.md } });
