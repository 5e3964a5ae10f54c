import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useIsOnline } from './useIsOnline';

/** Tells a screen reader what the connection banner shows. iOS has no live regions. */
export function useOfflineAnnouncement(): void {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      AccessibilityInfo.announceForAccessibility(
        `${t('common.connection.offline')} ${t('common.connection.readOnly')}`,
      );
    }
  }, [isOnline, t]);
}
