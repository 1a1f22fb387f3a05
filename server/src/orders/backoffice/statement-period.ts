import { DAY_MS, MINUTE_MS } from '../../../../shared/rules/time.ts';
import { getUtcOffsetMinutes } from '../../cities/utc-offset.ts';
import { createInvalidFieldError } from '../../common/domain-error.ts';

const ACCOUNTING_TIME_ZONE = 'Asia/Almaty';

/** Includes `start` and excludes `end`. */
export interface StatementPeriod {
  start: Date;
  end: Date;
}

function getOffsetMs(time: Date): number {
  return getUtcOffsetMinutes(ACCOUNTING_TIME_ZONE, time) * MINUTE_MS;
}

/** A date without a time becomes the local midnight `dayOffset` days after it. */
function parseBoundary(text: string, dayOffset: number): Date {
  const time = new Date(text);
  return text.includes('T')
    ? time
    : new Date(time.getTime() + dayOffset * DAY_MS - getOffsetMs(time));
}

/** Each argument is a timestamp or a date. Dates are inclusive. */
export function parseStatementPeriod(from: string, to: string): StatementPeriod {
  const period = { start: parseBoundary(from, 0), end: parseBoundary(to, 1) };
  if (period.end <= period.start) {
    throw createInvalidFieldError('to');
  }
  return period;
}

/** Returns `YYYY-MM-DD`. */
export function formatAccountingDate(time: Date): string {
  return new Date(time.getTime() + getOffsetMs(time)).toISOString().slice(0, 10);
}
