import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Text } from './Text';

/** Says why a sheet's actions are disabled, since the sheet can cover the connection banner. */
export function OfflineNote(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Text variant="caption" color="textMuted" align="center">
      {t('common.connection.required')}
    </Text>
  );
}
