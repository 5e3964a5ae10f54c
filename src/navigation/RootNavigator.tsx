import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { toRequestError } from '../api/requestError';
import { useGetMeQuery } from '../api/users';
import { LaunchScreen } from '../features/auth/screens/LaunchScreen';
import { StartErrorScreen } from '../features/auth/screens/StartErrorScreen';
import { ProfileSetupScreen } from '../features/profile/screens/ProfileSetupScreen';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import { useAppSelector } from '../store/hooks';
import { OverlayProviders } from './OverlayProviders';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const { isRestored, token } = useAppSelector(state => state.session);
  const { currentData: user, error, refetch } = useGetMeQuery(token ? undefined : skipToken);

  function renderContent(): ReactElement {
    if (isRestored && !token) {
      return <SignedOutNavigator />;
    }
    if (user) {
      return <SignedInNavigator />;
    }
    if (!error) {
      return <LaunchScreen />;
    }
    return toRequestError(error).code === 'profile_required' ? (
      <ProfileSetupScreen />
    ) : (
      <StartErrorScreen error={error} onRetry={refetch} />
    );
  }

  // The key closes every sheet and toast when the session changes.
  return (
    <CurrentUserContext value={user ?? null}>
      <OverlayProviders key={token}>{renderContent()}</OverlayProviders>
    </CurrentUserContext>
  );
}
