import { SECOND_MS } from '../shared/rules/time';

/** A value counts as new again after this long without a frame that contains it. */
const RESCAN_DELAY_MS = 3 * SECOND_MS;

/** Recognizes the camera frames that repeat an already handled QR code. */
export class ScanDeduplicator {
  private readonly lastFrameTimes = new Map<string, number>();

  markHandled(value: string, nowMs: number): void {
    this.lastFrameTimes.set(value, nowMs);
  }

  isDuplicate(value: string, nowMs: number): boolean {
    return nowMs - (this.lastFrameTimes.get(value) ?? -Infinity) < RESCAN_DELAY_MS;
  }
}
