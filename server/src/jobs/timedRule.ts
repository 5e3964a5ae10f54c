import type { AppContext } from '../context';

/** Acts on whatever is due at context.clock.now(). Running it again, or in two processes at once, repeats nothing. */
export type TimedRule = (context: AppContext) => Promise<void>;
