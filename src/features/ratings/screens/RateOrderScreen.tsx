import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateRatingMutation } from '../../../api/ratings';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useOrder } from '../../../hooks/useOrder';
import type { ScreenProps } from '../../../navigation/types';
import { RADIUS } from '../../../theme';
import { RatingForm } from '../components/RatingForm';
import { Stars } from '../components/Stars';

function RatingSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={320} radius={RADIUS.card} />
      <SkeletonBlock height={16} width="30%" />
      <SkeletonBlock height={96} radius={RADIUS.control} />
    </Skeleton>
  );
}

export function RateOrderScreen({ navigation, route }: ScreenProps<'RateOrder'>): ReactElement {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { order, error, refetch } = useOrder(orderId);
  const [createRating, { data: sentRating }] = useCreateRatingMutation();
  const showError = useErrorToast();
  const stars = sentRating?.stars ?? order?.ratingStars;
  const header = <StackHeader title={t('ratings.title')} />;

  if (!order) {
    return (
      <Screen header={header}>
        <ScreenBody>{error ? <ErrorState error={error} onRetry={refetch} /> : <RatingSkeleton />}</ScreenBody>
      </Screen>
    );
  }
  if (stars) {
    return (
      <Screen header={header}>
        <ScreenBody>
          <EmptyState illustration="heart" title={t('ratings.thanks.title')} message={t('ratings.thanks.message')}>
            <Stars stars={stars} size={32} />
          </EmptyState>
        </ScreenBody>
        <ScreenFooter>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </ScreenFooter>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <RatingForm
        order={order}
        onSubmit={rating =>
          createRating({ orderId, ...rating })
            .unwrap()
            .catch(showError)
        }
      />
    </Screen>
  );
}
