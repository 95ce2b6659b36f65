import type {Schemas} from '@/shared/api/apiTypes';
import {i18n} from '@/shared/i18n/i18n';
import {formatDayAndTime} from '@/shared/lib/dates';
import {joinDetails} from '@/shared/lib/text';
import type {TimelineStep} from '@/shared/ui/Timeline';

type Status = Schemas['ParcelStatus'];

const PROGRESS_BY_STATUS: Record<
  Status,
  {state: TimelineStep['state']; upcoming: Status[]}
> = {
  booked: {
    state: 'current',
    upcoming: ['handed_off', 'in_transit', 'delivered'],
  },
  handed_off: {state: 'current', upcoming: ['in_transit', 'delivered']},
  in_transit: {state: 'current', upcoming: ['delivered']},
  delivered: {state: 'done', upcoming: []},
  at_station: {state: 'current', upcoming: ['collected']},
  collected: {state: 'done', upcoming: []},
  cancelled: {state: 'stopped', upcoming: []},
  returned: {state: 'stopped', upcoming: []},
};

/** Returns what has happened to the parcel, followed by what normally comes next. */
export function buildTimeline({
  status,
  events,
}: Schemas['Parcel']): TimelineStep[] {
  const {state, upcoming} = PROGRESS_BY_STATUS[status];
  const pastSteps = events.map<TimelineStep>((event, index) => ({
    title: i18n.t(`parcel.status.${event.status}`),
    subtitle: joinDetails(
      formatDayAndTime(event.at),
      event.actorName,
      event.note,
    ),
    state: index === events.length - 1 ? state : 'done',
  }));
  const upcomingSteps = upcoming.map<TimelineStep>(nextStatus => ({
    title: i18n.t(`parcel.status.${nextStatus}`),
    state: 'upcoming',
  }));
  return [...pastSteps, ...upcomingSteps];
}
