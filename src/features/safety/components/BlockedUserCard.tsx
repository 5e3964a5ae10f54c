import type { UserSummary } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetUserBlockedMutation } from '../../../api/blocks';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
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
      <Row gap="md" justify="flex-end" isWrapping>
        <Row gap="md" style={styles.user}>
          <Avatar user={user} />
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
        </Row>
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

const styles = StyleSheet.create({ user: { flexGrow: 1, maxWidth: '100%' }, name: { minWidth: 0 } });
