import {
  DEFAULT_DAY_HOURS,
  describeOpenDays,
} from '@/entities/station/model/openingHours';

const open = DEFAULT_DAY_HOURS;
const EVERY_DAY = {
  mon: open,
  tue: open,
  wed: open,
  thu: open,
  fri: open,
  sat: open,
  sun: open,
};

it.each([
  ['Every day', {}],
  ['Mon to Sat', {sun: null}],
  ['Tue to Sun', {mon: null}],
  ['Mon, Tue, Thu, Fri, Sat', {wed: null, sun: null}],
])('describes open days as "%s"', (expected, closedDays) => {
  expect(describeOpenDays({...EVERY_DAY, ...closedDays})).toBe(expected);
});
