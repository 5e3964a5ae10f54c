import pLimit from 'p-limit';
import type { AppContext } from '../context';
import { describeError } from '../infrastructure/errorLog';

/** Acts on whatever is due at context.clock.now(). Running it again, or in two processes at once, repeats nothing. */
export type TimedRule = (context: AppContext) => Promise<void>;

// One pass at a time in a process: a rule skips the rows that another pass has locked, and would resolve before them.
const runExclusively = pLimit(1);

/** Logs a rule that fails and continues with the next one. */
export function applyRules(context: AppContext, rules: TimedRule[]): Promise<void> {
  return runExclusively(async () => {
    for (const rule of rules) {
      try {
        await rule(context);
      } catch (error) {
        context.logger.error({ rule: rule.name, ...describeError(error) }, 'timed rule failed');
      }
    }
  });
}
