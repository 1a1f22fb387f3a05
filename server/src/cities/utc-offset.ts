import { HOUR_MS } from '../../../shared/rules/time.ts';

/** `Intl.DateTimeFormat` is too slow to call per row, so each zone's offset is cached per hour. */
const cachedOffsets = new Map<string, { hourIndex: number; offsetMinutes: number }>();

/** Each instance holds native memory that the garbage collector does not account for. */
const cachedFormatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    cachedFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  cachedFormatters.set(timeZone, formatter);
  return formatter;
}

function calculateUtcOffsetMinutes(timeZone: string, time: Date): number {
  const text = getFormatter(timeZone).format(time);
  const [, sign, hours = '0', minutes = '0'] = /GMT([+-])(\d\d):(\d\d)/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function getUtcOffsetMinutes(timeZone: string, time: Date): number {
  const hourIndex = Math.floor(time.getTime() / HOUR_MS);
  let cached = cachedOffsets.get(timeZone);
  if (cached?.hourIndex !== hourIndex) {
    cached = { hourIndex, offsetMinutes: calculateUtcOffsetMinutes(timeZone, time) };
    cachedOffsets.set(timeZone, cached);
  }
  return cached.offsetMinutes;
}
