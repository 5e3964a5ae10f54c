import type { ReportTargetType, UserSummary } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSetUserBlockedMutation } from '../../../api/blocks';
import type { SheetAction } from '../../../components/ActionSheet';
import { useConfirm } from '../../../components/Confirm';
import { useToast } from '../../../components/Toast';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** The "Report" and "Block" entries of a screen's ActionSheet. None when the user is the viewer. */
export function useSafetyActions(target: { type: ReportTargetType; id: string; user: UserSummary }): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const [setUserBlocked] = useSetUserBlockedMutation();
  const { id: userId, displayName: name } = target.user;

  function finishBlock(): void {
    showToast({ kind: 'success', message: t('safety.block.done', { name }) });
    // The block hides the chef's dishes and profile. An order stays readable.
    if (target.type === 'listing' || target.type === 'user') {
      navigation.navigate('Tabs', undefined, { pop: true });
    }
  }

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('safety.block.title', { name }),
      message: t('safety.block.warning'),
      confirmLabel: t('safety.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setUserBlocked({ userId, isBlocked: true }).unwrap().then(finishBlock, showError);
    }
  }

  const reportAction: SheetAction = {
    icon: 'flag-outline',
    label: t(`safety.report.titles.${target.type}`),
    onPress: () => navigation.navigate('Report', { targetType: target.type, targetId: target.id }),
  };
  const blockAction: SheetAction = {
    icon: 'account-cancel-outline',
    label: t('safety.block.action', { name }),
    isDestructive: true,
    isDisabled: !isOnline,
    onPress: confirmBlock,
  };
  if (userId === viewer.id) {
    return [];
  }
  // A deleted account has no name and cannot be blocked.
  return name === null ? [reportAction] : [reportAction, blockAction];
}
