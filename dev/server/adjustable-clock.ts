import type { Clock } from '../../server/src/ports/clock.ts';

/** Runs at real speed from the last time that was set. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }
}
