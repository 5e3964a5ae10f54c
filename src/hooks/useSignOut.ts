import { useSignOutMutation } from '../api/auth';
import { useAppDispatch } from '../store/hooks';
import { sessionEnded } from '../store/sessionSlice';

/** The device forgets the session even when the server cannot be reached. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const [signOut] = useSignOutMutation();
  return async () => {
    await signOut();
    dispatch(sessionEnded('signed_out'));
  };
}
