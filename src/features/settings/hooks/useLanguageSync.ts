import { useEffect } from 'react';
import { useUpdateSettingsMutation } from '../../../api/users';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLanguage } from '../../../i18n/useLanguage';

/** Tells the server the app's language, in which it writes notifications, mail and directions. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const storedLanguage = useCurrentUser().language;
  const isOnline = useIsOnline();
  const [updateSettings] = useUpdateSettingsMutation();

  useEffect(() => {
    if (isOnline && language !== storedLanguage) {
      updateSettings({ language });
    }
  }, [isOnline, language, storedLanguage, updateSettings]);
}
