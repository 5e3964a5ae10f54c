import type { Order, OrderRole } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUserName } from '../../../hooks/useUserName';
import type { PermissionStatus } from '../../../services/types';
import { createStyles, RADIUS, SPACING } from '../../../theme';
import { getOtherParty } from '../../orders/orderParties';
import { useLiveShare } from '../hooks/useLiveShare';
import { findShare } from '../liveShare';
import { ActiveShareCard } from './ActiveShareCard';
import { StartShareSheet } from './StartShareSheet';

interface OwnShareControlProps {
  order: Order;
  role: OrderRole;
  /** The screen's location permission, so that one answer updates all of its parts. */
  permission: { status: PermissionStatus | undefined; request(): Promise<PermissionStatus> };
}

/** Offers to share the user's live location with the other party, or shows the share that is running. */
export function OwnShareControl({ order, role, permission }: OwnShareControlProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const share = useLiveShare(findShare(order, order[role].id));
  const recipientName = useUserName()(getOtherParty(order, role));
  const isDenied = permission.status === 'blocked';
  const isDisabled = isDenied || !isOnline;

  async function openSheet(): Promise<void> {
    setIsSheetOpen((await permission.request()) === 'granted');
  }

  function getHint(): string {
    if (isDenied) {
      return t('shares.offer.denied');
    }
    if (!isOnline) {
      return t('common.connection.required');
    }
    return t(share ? 'shares.offer.endedHint' : 'shares.offer.hint');
  }

  return (
    <>
      {share && share.state !== 'ended' ? (
        <ActiveShareCard share={share} recipientName={recipientName} timeZone={order.timeZone} />
      ) : (
        <Touchable onPress={openSheet} disabled={isDisabled} style={[styles.offer, isDisabled && styles.disabledOffer]}>
          <Icon
            name={isDisabled ? 'access-point-off' : 'access-point'}
            size={22}
            color={isDisabled ? 'textMuted' : 'primary'}
          />
          <Column isFlexible>
            <Text variant="labelStrong" color={isDisabled ? 'textMuted' : 'primary'}>
              {t(`shares.offer.${role}`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {getHint()}
            </Text>
          </Column>
          {!isDisabled && <Icon name="chevron-right" color="primary" />}
        </Touchable>
      )}
      {isSheetOpen && (
        <StartShareSheet
          orderId={order.id}
          role={role}
          recipientName={recipientName}
          timeZone={order.timeZone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primaryContainer,
  },
  disabledOffer: { backgroundColor: colors.surfaceMuted },
}));
