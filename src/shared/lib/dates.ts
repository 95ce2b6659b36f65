import dayjs, {type ConfigType, type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

import {i18n} from '@/shared/i18n/i18n';

dayjs.extend(utc);

// Africa/Lagos has no daylight saving time. Days follow it on any phone, as they do on the server.
const LAGOS_UTC_OFFSET_HOURS = 1;
export const DAY_FORMAT = 'YYYY-MM-DD';

/** For display only: the result's UTC fields hold the time of day in Lagos. */
function toLagosClock(instant: ConfigType): Dayjs {
  return dayjs.utc(instant).add(LAGOS_UTC_OFFSET_HOURS, 'hour');
}

export function formatDate(instant: ConfigType, template: string): string {
  return toLagosClock(instant).format(template);
}

export function getToday(): string {
  return formatDate(Date.now(), DAY_FORMAT);
}

export function addDays(day: string, dayCount: number): string {
  return dayjs.utc(day).add(dayCount, 'day').format(DAY_FORMAT);
}

/** Counts calendar days from `instant` to today. The result is negative for a future day. */
export function countDaysSince(instant: ConfigType): number {
  return dayjs
    .utc(getToday())
    .diff(toLagosClock(instant).startOf('day'), 'day');
}

export function formatTime(instant: ConfigType): string {
  return formatDate(instant, 'HH:mm');
}

export function formatDay(instant: ConfigType): string {
  switch (countDaysSince(instant)) {
    case -1:
      return i18n.t('common.tomorrow');
    case 0:
      return i18n.t('common.today');
    case 1:
      return i18n.t('common.yesterday');
  }
  const isThisYear =
    formatDate(instant, 'YYYY') === formatDate(Date.now(), 'YYYY');
  return formatDate(instant, isThisYear ? 'D MMM' : 'D MMM YYYY');
}

export function formatDayAndTime(instant: ConfigType): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** Returns the time for today, and the day otherwise. */
export function formatTimeOrDay(instant: ConfigType): string {
  return countDaysSince(instant) === 0
    ? formatTime(instant)
    : formatDay(instant);
}

export function formatDuration(totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
