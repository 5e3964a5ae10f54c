import type { Caller } from '../../context';
import { ApiError } from '../../infrastructure/apiError';

export function assertModerator(caller: Caller): void {
  if (!caller.isModerator) {
    throw new ApiError('forbidden', 'this route requires the moderator role');
  }
}

export function assertNotOwnCase(caller: Caller, involvedUserIds: string[]): void {
  if (involvedUserIds.includes(caller.userId)) {
    throw new ApiError('own_case', 'another moderator must decide a case that involves the caller');
  }
}
