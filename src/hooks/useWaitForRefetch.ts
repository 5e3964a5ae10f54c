import { api } from '../api/api';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that waits for the refetches of a write, so that its button stays busy until the screen is current. */
export function useWaitForRefetch(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return async () => {
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
