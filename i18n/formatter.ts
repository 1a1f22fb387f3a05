import type { TFunction } from 'i18next';
import type { IsoDateTime, ZonedPickupWindow } from '../shared/contract/common';
import { isWindowOpen } from '../shared/rules/pickup-window';
import { DAY_MS, getLocalDayDifference, MINUTE_MS, SECOND_MS } from '../shared/rules/time';

// Intl is not used: phones and browsers can lack Kazakh locale data or have outdated zone data.

const NO_BREAK_SPACE = '\u00A0';
const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
] as const;

/** An ISO timestamp or epoch milliseconds. */
type Instant = IsoDateTime | number;

/** Returns a `Date` whose UTC fields hold the local date and time. */
function shiftToLocal(time: Instant, utcOffsetMinutes: number): Date {
  return new Date(new Date(time).getTime() + utcOffsetMinutes * MINUTE_MS);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

export function formatMoney(amountKzt: number): string {
  return `${formatInteger(amountKzt)}${NO_BREAK_SPACE}₸`;
}

export function formatDiscount(percent: number): string {
  return `−${percent}%`;
}

export function formatTime(time: Instant, utcOffsetMinutes: number): string {
  const local = shiftToLocal(time, utcOffsetMinutes);
  return `${padTwoDigits(local.getUTCHours())}:${padTwoDigits(local.getUTCMinutes())}`;
}

export function formatTimeRange({
  pickupStart,
  pickupEnd,
  utcOffsetMinutes,
}: ZonedPickupWindow): string {
  return `${formatTime(pickupStart, utcOffsetMinutes)}–${formatTime(pickupEnd, utcOffsetMinutes)}`;
}

/** Returns `M:SS`, or `H:MM:SS` from one hour. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Groups up to 10 national digits as `XXX XXX XX XX`. */
export function formatNationalPhone(digits: string): string {
  const groups = [digits.slice(0, 3), digits.slice(3, 6), digits.slice(6, 8), digits.slice(8)];
  return groups.filter(Boolean).join(' ');
}

export function formatPhone(e164Phone: string): string {
  return `+7 ${formatNationalPhone(e164Phone.slice(2))}`.replaceAll(' ', NO_BREAK_SPACE);
}

/** The formats that depend on the language. Components get an instance from `useFormatter`. */
export class Formatter {
  private readonly t: TFunction;

  constructor(t: TFunction) {
    this.t = t;
  }

  /** Formats with one decimal place, as used for ratings. */
  formatDecimal(value: number): string {
    return (Math.round(value * 10) / 10).toFixed(1).replace('.', this.t('format.decimalSeparator'));
  }

  formatDistance(distanceKm: number): string {
    const meters = Math.max(10, Math.round(distanceKm * 100) * 10);
    if (meters < 1000) {
      return this.t('format.meters', { value: meters });
    }
    const value = meters < 9950 ? this.formatDecimal(distanceKm) : formatInteger(distanceKm);
    return this.t('format.kilometers', { value });
  }

  /** Rounds up to the smallest unit shown, except for whole days. */
  formatDuration(durationMs: number): string {
    const seconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
    if (seconds < 60) {
      return this.t('format.seconds', { seconds });
    }
    if (durationMs > DAY_MS) {
      return this.t('format.days', { count: Math.floor(durationMs / DAY_MS) });
    }
    const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return this.t('format.minutes', { minutes });
    }
    return minutes === 0
      ? this.t('format.hours', { hours })
      : this.t('format.hoursMinutes', { hours, minutes });
  }

  /** Includes the year only when it differs from the year of `nowMs`. */
  formatDate(time: Instant, utcOffsetMinutes: number, nowMs: number): string {
    const local = shiftToLocal(time, utcOffsetMinutes);
    const year = local.getUTCFullYear();
    const values = {
      day: local.getUTCDate(),
      month: this.t(`format.month.${MONTHS[local.getUTCMonth()]!}`),
      year,
    };
    const isCurrentYear = year === shiftToLocal(nowMs, utcOffsetMinutes).getUTCFullYear();
    return this.t(isCurrentYear ? 'format.date' : 'format.dateWithYear', values);
  }

  /** Returns "Yesterday", "Today", "Tomorrow" or the date. */
  formatDay(time: Instant, utcOffsetMinutes: number, nowMs: number): string {
    switch (getLocalDayDifference(new Date(time).getTime(), nowMs, utcOffsetMinutes)) {
      case -1:
        return this.t('format.yesterday');
      case 0:
        return this.t('format.today');
      case 1:
        return this.t('format.tomorrow');
      default:
        return this.formatDate(time, utcOffsetMinutes, nowMs);
    }
  }

  formatDateTime(time: Instant, utcOffsetMinutes: number, nowMs: number): string {
    return this.t('format.dayAndTime', {
      day: this.formatDay(time, utcOffsetMinutes, nowMs),
      time: formatTime(time, utcOffsetMinutes),
    });
  }

  formatPickupWindow(window: ZonedPickupWindow, nowMs: number): string {
    const { pickupStart, pickupEnd, utcOffsetMinutes } = window;
    const startedBeforeToday =
      getLocalDayDifference(Date.parse(pickupStart), nowMs, utcOffsetMinutes) < 0;
    if (startedBeforeToday && isWindowOpen(window, nowMs)) {
      return this.t('format.todayUntil', { time: formatTime(pickupEnd, utcOffsetMinutes) });
    }
    return this.t('format.dayAndTime', {
      day: this.formatDay(pickupStart, utcOffsetMinutes, nowMs),
      time: formatTimeRange(window),
    });
  }
}
