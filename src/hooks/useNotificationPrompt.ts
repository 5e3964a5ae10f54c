import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/Confirm';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { preferencesChanged } from '../store/preferencesSlice';

/** Returns a function that offers notifications once, at a moment when the user starts to wait for someone. */
export function useNotificationPrompt(): () => Promise<void> {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const hasSeenPrompt = useAppSelector(state => state.preferences.hasSeenNotificationPrompt);

  return async () => {
    if (hasSeenPrompt || (await permissions.check('notifications')) !== 'requestable') {
      return;
    }
    dispatch(preferencesChanged({ hasSeenNotificationPrompt: true }));
    const isConfirmed = await confirm({
      title: t('common.notificationPrompt.title'),
      message: t('common.notificationPrompt.message'),
      confirmLabel: t('common.notificationPrompt.confirm'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await permissions.request('notifications');
    }
  };
}
