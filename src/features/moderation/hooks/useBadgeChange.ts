import type { GrantableBadge, UserSummary } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { useSetBadgeMutation } from '../../../api/moderation';
import { useConfirm } from '../../../components/Confirm';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useUserName } from '../../../hooks/useUserName';
import { useDecisionToast } from './useDecisionText';

/** Returns a function that asks first, and then grants or withdraws one of the user's badges. */
export function useBadgeChange(user: UserSummary): (badge: GrantableBadge, isGranted: boolean) => Promise<void> {
  const { t } = useTranslation();
  const name = useUserName()(user);
  const confirm = useConfirm();
  const showDecision = useDecisionToast();
  const showError = useErrorToast();
  const [setBadge] = useSetBadgeMutation();

  return async (badge, isGranted) => {
    const change = isGranted ? 'grant' : 'withdraw';
    const isConfirmed = await confirm({
      title: t(`moderation.badges.${change}.title`, { name, badge: t(`common.badges.${badge}.name`) }),
      message: t(`moderation.badges.${change}.message`, { explanation: t(`common.badges.${badge}.explanation`) }),
      confirmLabel: t(`moderation.badges.${change}.confirm`),
      isDestructive: !isGranted,
    });
    if (isConfirmed) {
      await setBadge({ userId: user.id, badge, isGranted })
        .unwrap()
        .then(() => showDecision({ action: `${change}_badge`, subject: user, badge }), showError);
    }
  };
}
