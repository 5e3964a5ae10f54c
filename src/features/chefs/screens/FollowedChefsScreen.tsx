import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListFollowedChefsInfiniteQuery } from '../../../api/chefs';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useSwitchMode } from '../../../hooks/useMode';
import { FollowedChefCard } from '../components/FollowedChefCard';

export function FollowedChefsScreen(): ReactElement {
  const { t } = useTranslation();
  const followedChefs = useListFollowedChefsInfiniteQuery();
  const switchMode = useSwitchMode();

  const emptyState = (
    <EmptyState
      illustration="heart"
      title={t('chefs.followed.empty.title')}
      message={t('chefs.followed.empty.message')}
      // The screen also opens in chef mode, which has no Discover tab.
      action={{ label: t('chefs.followed.empty.action'), onPress: () => switchMode('customer') }}
    />
  );

  return (
    <Screen header={<StackHeader title={t('chefs.followed.title')} />}>
      <PagedList
        query={followedChefs}
        getKey={chef => chef.id}
        renderItem={({ item }) => <FollowedChefCard chef={item} />}
        empty={emptyState}
      />
    </Screen>
  );
}
