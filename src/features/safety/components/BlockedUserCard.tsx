import type { UserSummary } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetUserBlockedMutation } from '../../../api/blocks';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useUserName } from '../../../hooks/useUserName';

export function BlockedUserCard({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const name = useUserName()(user);
  const [setUserBlocked] = useSetUserBlockedMutation();
  const showToast = useToast();
  const showError = useErrorToast();

  const unblockUser = (): Promise<void> =>
    setUserBlocked({ userId: user.id, isBlocked: false })
      .unwrap()
      .then(() => showToast({ kind: 'success', message: t('safety.blockedUsers.done', { name }) }), showError);

  return (
    <Card>
      <Row gap="md">
        <Avatar user={user} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
        </Column>
        <Button
          variant="secondary"
          size="small"
          label={t('safety.blockedUsers.unblock')}
          accessibilityLabel={t('safety.blockedUsers.unblockUser', { name })}
          onPress={unblockUser}
          requiresConnection
        />
      </Row>
    </Card>
  );
}
