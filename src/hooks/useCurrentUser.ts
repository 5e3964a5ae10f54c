import type { User } from '@porchplate/contract';
import { createContext, useContext } from 'react';

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user with a profile');
  }
  return user;
}
