import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listPageItems } from '../../../api/pages';
import { useListPickupPointsInfiniteQuery } from '../../../api/pickupPoints';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { PickupPointCard } from '../components/PickupPointCard';

function PointListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1].map(index => (
        <Card key={index}>
          <SkeletonBlock height={116} />
          <SkeletonBlock height={16} width="55%" />
          <SkeletonBlock height={12} width="35%" />
        </Card>
      ))}
    </Skeleton>
  );
}

export function PickupPointListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useListPickupPointsInfiniteQuery();
  const hasPoints = listPageItems(points.currentData).length > 0;
  const addAction = { label: t('pickupPoints.add'), onPress: () => navigation.navigate('PickupPointEditor', {}) };

  return (
    <Screen header={<TabHeader title={t('pickupPoints.title')} />}>
      <PagedList
        query={points}
        getKey={point => point.id}
        renderItem={({ item }) => (
          <PickupPointCard
            point={item}
            onPress={() => navigation.navigate('PickupPointEditor', { pickupPointId: item.id })}
          />
        )}
        skeleton={<PointListSkeleton />}
        empty={
          <EmptyState
            illustration="house"
            title={t('pickupPoints.empty.title')}
            message={t('pickupPoints.empty.message')}
            action={addAction}
          />
        }
      />
      {hasPoints && (
        <ScreenFooter>
          <Button icon="plus" {...addAction} requiresConnection />
        </ScreenFooter>
      )}
    </Screen>
  );
}
