import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../api/users';
import { useConfirm } from '../../components/Confirm';
import { useToast } from '../../components/Toast';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useAppDispatch } from '../../store/hooks';
import { sessionEnded } from '../../store/sessionSlice';

/** Returns a function that asks once, deletes the account and signs out. */
export function useAccountDeletion(openOrderCount: number): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const [deleteAccount] = useDeleteAccountMutation();

  function finishDeletion(): void {
    dispatch(sessionEnded({ isExpired: false }));
    showToast({ kind: 'success', message: t('safety.deletion.done') });
  }

  return async () => {
    const message = t('safety.deletion.confirmation.message');
    const orderWarning = t('safety.deletion.confirmation.orders', { count: openOrderCount });
    const isConfirmed = await confirm({
      title: t('safety.deletion.confirmation.title'),
      message: openOrderCount > 0 ? `${orderWarning} ${message}` : message,
      confirmLabel: t('safety.deletion.confirmation.confirm'),
      cancelLabel: t('safety.deletion.confirmation.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount().unwrap().then(finishDeletion, showError);
    }
  };
}
