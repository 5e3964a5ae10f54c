import type { Clock } from '../../server/src/infrastructure/clock';

/** A clock that runs a settable number of seconds ahead of another. */
export class FakeClock implements Clock {
  offsetSec = 0;

  constructor(private readonly baseClock: Clock) {}

  now(): Date {
    return new Date(this.baseClock.now().getTime() + this.offsetSec * 1000);
  }

  advance(durationSec: number): void {
    this.offsetSec += durationSec;
  }
}
