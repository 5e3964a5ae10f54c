import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../../api/users';
import { useConfirm } from '../../../components/Confirm';
import { useErrorToast } from '../../../hooks/useErrorMessage';

/** Returns a function that asks once and then deletes the account, which ends the session. */
export function useAccountDeletion(openOrderCount: number): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [deleteAccount] = useDeleteAccountMutation();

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
      await deleteAccount().unwrap().catch(showError);
    }
  };
}
