import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetChefProfileQuery } from '../../../api/chefs';
import { toRequestError } from '../../../api/requestError';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen, ScreenBody } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useUserName } from '../../../hooks/useUserName';
import type { ScreenProps } from '../../../navigation/types';
import { RADIUS } from '../../../theme';
import { ChefDetails } from '../components/ChefDetails';
import { SafetyMenu } from '../components/SafetyMenu';

function ChefSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width={80} height={80} radius={RADIUS.pill} />
        <SkeletonBlock width="45%" height={22} />
        <SkeletonBlock width="90%" height={14} />
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock height={44} radius={RADIUS.control} />
      </Card>
      <SkeletonBlock width="35%" height={18} />
      <SkeletonBlock height={184} radius={RADIUS.card} />
    </Skeleton>
  );
}

export function ChefProfileScreen({ route, navigation }: ScreenProps<'ChefProfile'>): ReactElement {
  const { t } = useTranslation();
  const getUserName = useUserName();
  const { currentData, error, isFetching, refetch } = useGetChefProfileQuery(route.params.chefId);
  // A refetch that fails keeps the previous data, which must not stay on screen after a block.
  const isUnavailable = toRequestError(error).code === 'not_found';
  const chef = isUnavailable ? undefined : currentData;

  function renderContent(): ReactElement {
    if (chef) {
      return <ChefDetails chef={chef} />;
    }
    if (isUnavailable) {
      return (
        <EmptyState
          illustration="house"
          title={t('chefs.profile.unavailable.title')}
          message={t('chefs.profile.unavailable.message')}
          action={{ label: t('chefs.profile.unavailable.action'), onPress: () => navigation.goBack() }}
        />
      );
    }
    return error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <ChefSkeleton />;
  }

  const header = (
    <StackHeader title={t('chefs.profile.title')}>
      {chef && <SafetyMenu title={getUserName(chef)} target={{ type: 'user', id: chef.id, user: chef }} />}
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <ScreenBody onRefresh={refetch}>{renderContent()}</ScreenBody>
    </Screen>
  );
}
