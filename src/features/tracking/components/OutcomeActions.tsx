import type { Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChangeOrderMutation } from '../../../api/orders';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useSwitchMode } from '../../../hooks/useMode';

/** The customer's actions from the handoff on, and on a closed order. */
export function OutcomeActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const switchMode = useSwitchMode();
  const [changeOrder] = useChangeOrderMutation();
  const { id: orderId, status, listingId, quantity } = order;

  if (status === 'handed_over') {
    return (
      <>
        <Button
          icon="check"
          label={t('tracking.actions.confirm')}
          onPress={() => changeOrder({ orderId, action: 'confirm' }).unwrap().catch(showError)}
          requiresConnection
        />
        <Button
          variant="plain"
          size="small"
          label={t('tracking.actions.reportProblem')}
          onPress={() => navigation.navigate('Report', { targetType: 'order', targetId: orderId })}
        />
      </>
    );
  }

  const isChefAvailable = order.chef.displayName !== null;
  if (status !== 'completed' || !isChefAvailable) {
    return (
      <Button
        label={t('tracking.actions.findDish')}
        // The Inbox also opens this screen in chef mode, which has no Discover tab.
        onPress={() => switchMode('customer')}
      />
    );
  }

  const isRated = order.ratingStars !== null;
  return (
    <Row align="stretch" isWrapping>
      <Button
        variant={isRated ? 'primary' : 'secondary'}
        label={t('tracking.actions.orderAgain')}
        onPress={() => navigation.navigate('Listing', { listingId, quantity })}
        style={styles.button}
      />
      {!isRated && (
        <Button
          icon="star-outline"
          label={t('tracking.actions.rate')}
          onPress={() => navigation.navigate('RateOrder', { orderId })}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
