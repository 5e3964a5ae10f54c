import type { Order, OrderRole } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ActionSheet';
import { MenuButton } from '../../../components/MenuButton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSafetyActions } from '../../safety/hooks/useSafetyActions';
import { getOtherParty } from '../../orders/orderParties';

interface OrderMenuProps {
  order: Order;
  role: OrderRole;
  isFloating: boolean;
  /** Absent when the user cannot cancel the order. */
  onCancel?(): void;
}

export function OrderMenu({ order, role, isFloating, onCancel }: OrderMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const safetyActions = useSafetyActions({ type: 'order', id: order.id, user: getOtherParty(order, role) });

  const actions: (SheetAction | false)[] = [
    role === 'customer' &&
      order.chef.displayName !== null && {
        icon: 'chef-hat',
        label: t('tracking.menu.viewChef'),
        onPress: () => navigation.navigate('ChefProfile', { chefId: order.chef.id }),
      },
    ...safetyActions,
    onCancel !== undefined && {
      icon: 'close-circle-outline',
      label: t('tracking.cancel.action'),
      isDestructive: true,
      description: isOnline ? undefined : t('common.connection.required'),
      isDisabled: !isOnline,
      onPress: onCancel,
    },
  ];

  return <MenuButton title={t('tracking.menu.title')} actions={actions} isFloating={isFloating} />;
}
