import { useEffect } from 'react';
import { useUpdateSettingsMutation } from '../../../api/users';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/ServicesContext';

/** Tells the server the app's language and the device's clock, with which it writes notifications, mail and directions. */
export function useLocaleSync(): void {
  const language = useLanguage();
  const hourCycle = useServices().locale.uses24HourClock() ? 'h23' : 'h12';
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [updateSettings] = useUpdateSettingsMutation();
  const isStored = language === user.language && hourCycle === user.hourCycle;

  useEffect(() => {
    if (isOnline && !isStored) {
      updateSettings({ language, hourCycle });
    }
  }, [isOnline, isStored, language, hourCycle, updateSettings]);
}
