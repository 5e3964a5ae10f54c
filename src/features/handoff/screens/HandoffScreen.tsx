import { isTransitionAllowed, type Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeOrderMutation } from '../../../api/orders';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { RequiredPhotoActions, RequiredPhotoField } from '../../../components/RequiredPhotoField';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useOrder } from '../../../hooks/useOrder';
import { useRequiredPhoto } from '../../../hooks/useRequiredPhoto';
import { useUserName } from '../../../hooks/useUserName';
import type { ScreenProps } from '../../../navigation/types';
import { RADIUS } from '../../../theme';
import { HandoffSummary } from '../components/HandoffSummary';

function HandoffForm({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const name = useUserName()(order.customer);
  const photo = useRequiredPhoto('handoff');
  const [changeOrder] = useChangeOrderMutation();
  // Keeps the form on screen while the order's own status event arrives and the screen closes.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const canHandOver = isTransitionAllowed(order.status, 'handed_over', 'chef');
  const allowLeaving = useDiscardGuard(canHandOver && photo.previewUrl !== null);

  async function handOver(): Promise<void> {
    setIsSubmitted(true);
    try {
      await changeOrder({ orderId: order.id, action: 'handoff', photoId: await photo.uploadPhoto() }).unwrap();
      showToast({ kind: 'success', message: t('handoff.done', { name }) });
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      setIsSubmitted(false);
      showError(error);
    }
  }

  if (!canHandOver && !isSubmitted) {
    return (
      <ScreenBody>
        <EmptyState
          illustration="plate"
          title={t('handoff.unavailable.title')}
          message={t('handoff.unavailable.message', { status: t(`common.orderStatus.${order.status}`).toLowerCase() })}
          action={{ label: t('handoff.unavailable.action'), onPress: () => navigation.goBack() }}
        />
      </ScreenBody>
    );
  }
  return (
    <>
      <ScreenBody>
        <HandoffSummary order={order} />
        <RequiredPhotoField
          photo={photo}
          instruction={t('handoff.instruction', { name })}
          accessibilityLabel={t('handoff.photo')}
        />
      </ScreenBody>
      <ScreenFooter>
        <RequiredPhotoActions photo={photo} submitLabel={t('handoff.submit')} onSubmit={handOver} />
      </ScreenFooter>
    </>
  );
}

export function HandoffScreen({ route }: ScreenProps<'Handoff'>): ReactElement {
  const { t } = useTranslation();
  const { order, error, refetch } = useOrder(route.params.orderId);

  return (
    <Screen header={<StackHeader title={t('handoff.title')} />}>
      {order ? (
        <HandoffForm order={order} />
      ) : (
        <ScreenBody>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <Skeleton>
              <SkeletonBlock height={164} radius={RADIUS.card} />
              <SkeletonBlock height={240} radius={RADIUS.card} />
            </Skeleton>
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}
