import {formatDayAndTime} from '@/shared/lib/dates';

it.each([
  ['2027-01-07T23:30:00Z', 'Today, 00:30'],
  ['2027-01-07T22:30:00Z', 'Yesterday, 23:30'],
  ['2027-01-09T07:00:00Z', 'Tomorrow, 08:00'],
  ['2027-01-02T12:00:00.123456+01:00', '2 Jan, 12:00'],
  ['2026-12-19T11:00:00Z', '19 Dec 2026, 12:00'],
])('shows %s in Lagos time', (instant, expected) => {
  expect(formatDayAndTime(instant)).toBe(expected);
});
