import type { UserSummary } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Badges } from '../../../components/Badges';
import { Column, Row } from '../../../components/Layout';
import { RatingSummary } from '../../../components/RatingSummary';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';

export function UserRow({ user, detail }: { user: UserSummary; detail?: string }): ReactElement {
  const name = useUserName()(user);
  return (
    <Row gap="md">
      <Avatar user={user} />
      <Column isFlexible>
        <Row isWrapping>
          <Text variant="bodyStrong">{name}</Text>
          <Badges badges={user.badges} />
          <RatingSummary rating={user.rating} />
        </Row>
        {detail && (
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}
