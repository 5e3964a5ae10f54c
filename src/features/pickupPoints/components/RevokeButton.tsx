import type { PickupPoint } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokePickupPointMutation } from '../../../api/pickupPoints';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { useErrorToast } from '../../../hooks/useErrorMessage';

interface RevokeButtonProps {
  point: PickupPoint;
  onRevoked(point: PickupPoint): void;
}

export function RevokeButton({ point, onRevoked }: RevokeButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [revokePoint] = useRevokePickupPointMutation();

  async function confirmRevocation(): Promise<void> {
    const orderWarning = point.openOrderCount > 0 && t('pickupPoints.revoke.orders', { count: point.openOrderCount });
    const isConfirmed = await confirm({
      title: t('pickupPoints.revoke.title'),
      message: [t('pickupPoints.revoke.message'), orderWarning].filter(Boolean).join(' '),
      confirmLabel: t('pickupPoints.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokePoint(point.id).unwrap().then(onRevoked, showError);
    }
  }

  return (
    <Button
      label={t('pickupPoints.revoke.action')}
      icon="map-marker-off-outline"
      variant="plainDanger"
      onPress={confirmRevocation}
      requiresConnection
    />
  );
}
