import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Screen, ScreenBody } from '../../../components/Screen';
import { useSignOut } from '../../../hooks/useSignOut';

/** Shown when the profile can be neither fetched nor read from the offline cache. */
export function StartErrorScreen({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen>
      <ScreenBody>
        <ErrorState error={error} onRetry={onRetry} />
        <Button variant="plain" label={t('auth.signOut')} onPress={signOut} />
      </ScreenBody>
    </Screen>
  );
}
