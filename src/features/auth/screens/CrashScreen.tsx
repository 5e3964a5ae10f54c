import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/api';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScreenBody } from '../../../components/Screen';
import { useAppDispatch } from '../../../store/hooks';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function restartApp(): void {
    // Cached data may be what failed to render.
    dispatch(api.util.resetApiState());
    resetErrorBoundary();
  }

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          illustration="plug"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.action'), onPress: restartApp }}
        />
      </ScreenBody>
    </Screen>
  );
}
