import { useTranslation } from 'react-i18next';

/** Returns a function that names a user, also one whose account was deleted. */
export function useUserName(): (user: { displayName: string | null }) => string {
  const { t } = useTranslation();
  return user => user.displayName ?? t('common.deletedUser');
}
