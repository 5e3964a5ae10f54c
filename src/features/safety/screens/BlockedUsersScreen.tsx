import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListBlockedUsersInfiniteQuery } from '../../../api/blocks';
import { listPageItems } from '../../../api/pages';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/types';
import { BlockedUserCard } from '../components/BlockedUserCard';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>): ReactElement {
  const { t } = useTranslation();
  const blockedUsers = useListBlockedUsersInfiniteQuery();
  const hasBlockedUsers = listPageItems(blockedUsers.currentData).length > 0;

  const explanation = (
    <Text variant="detail" color="textMuted">
      {t('safety.blockedUsers.explanation')}
    </Text>
  );
  const emptyState = (
    <EmptyState
      illustration="shield"
      title={t('safety.blockedUsers.empty.title')}
      message={t('safety.blockedUsers.empty.message')}
      action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
    />
  );

  return (
    <Screen header={<StackHeader title={t('safety.blockedUsers.title')} />}>
      <PagedList
        query={blockedUsers}
        header={hasBlockedUsers ? explanation : undefined}
        getKey={user => user.id}
        renderItem={({ item }) => <BlockedUserCard key={item.id} user={item} />}
        empty={emptyState}
      />
    </Screen>
  );
}
