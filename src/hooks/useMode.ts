import type { OrderRole } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { preferencesChanged } from '../store/preferencesSlice';
import { useCurrentUser } from './useCurrentUser';

/** Which set of tabs shows. It changes only the view. */
export function useMode(): OrderRole {
  const { isChef } = useCurrentUser();
  const preferredMode = useAppSelector(state => state.preferences.mode);
  return isChef ? preferredMode : 'customer';
}

/** Returns a function that switches the mode and opens its first tab. */
export function useSwitchMode(): (mode: OrderRole) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    mode => {
      dispatch(preferencesChanged({ mode }));
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    },
    [dispatch, navigation],
  );
}
