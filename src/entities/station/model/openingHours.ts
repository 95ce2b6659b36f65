import type {Schemas} from '@/shared/api/apiTypes';
import {i18n} from '@/shared/i18n/i18n';

export type OpeningHours = Schemas['OpeningHours'];
export type Weekday = keyof OpeningHours;

export const WEEKDAYS: Weekday[] = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
];
export const DEFAULT_DAY_HOURS = {open: '08:00', close: '20:00'};
const MIN_OPEN_DAY_COUNT = 5;

export function getOpenDays(hours: OpeningHours): Weekday[] {
  return WEEKDAYS.filter(day => hours[day]);
}

export function hasEnoughOpenDays(hours: OpeningHours): boolean {
  return getOpenDays(hours).length >= MIN_OPEN_DAY_COUNT;
}

export function copyToOpenDays(
  hours: OpeningHours,
  sourceDay: Weekday,
): OpeningHours {
  return {
    ...hours,
    ...Object.fromEntries(
      getOpenDays(hours).map(day => [day, hours[sourceDay]]),
    ),
  };
}

/** Returns "Every day", a range such as "Mon to Sat", or a list of days. */
export function describeOpenDays(hours: OpeningHours): string {
  const openDays = getOpenDays(hours);
  if (openDays.length === WEEKDAYS.length) {
    return i18n.t('station.hours.everyDay');
  }
  const names = openDays.map(day => i18n.t(`station.weekdayShort.${day}`));
  const [first, last] = [names[0], names.at(-1)];
  const areConsecutive = WEEKDAYS.join().includes(openDays.join());
  return first && last && areConsecutive
    ? i18n.t('station.hours.dayRange', {first, last})
    : names.join(', ');
}
