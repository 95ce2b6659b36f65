import type {
  Page,
  RequestBody,
  RequestQuery,
  ResponseBody,
  Route,
} from '@/shared/api/apiTypes';
import {countDaysSince} from '@/shared/lib/dates';
import type {Period} from '@/shared/lib/periods';

import type {StationRow, UserRow} from './FakeDatabase';
import {refuse} from './refusals';

const PAGE_SIZE = 20;
export const DAY_COUNT_BY_PERIOD: Record<Period, number> = {
  day: 1,
  week: 7,
  month: 30,
  year: 365,
};

/** The routes that the app calls. */
type AppRoute = Exclude<
  Route,
  `POST /platform/${string}` | 'GET /uploads/{id}'
>;

export interface FakeRequest<Body, Query> {
  id: string;
  body: Body;
  query: Query;
  caller: Caller;
}

export type Handlers = {
  [R in AppRoute]: (
    request: FakeRequest<RequestBody<R>, NonNullable<RequestQuery<R>>>,
  ) => ResponseBody<R>;
};

/** Each member refuses the request as the server's permission classes do. */
export class Caller {
  constructor(
    readonly token: string,
    private readonly signedInUser: UserRow | undefined,
    private readonly isWrite: boolean,
  ) {}

  get user(): UserRow {
    return this.signedInUser ?? refuse('not_authenticated');
  }

  get station(): StationRow {
    const station = this.user.station ?? refuse('station_required');
    return this.isWrite && !station.profile.active
      ? refuse('station_inactive')
      : station;
  }

  requireOwner(): void {
    if (this.station && this.user.profile.role !== 'owner') {
      refuse('owner_required');
    }
  }
}

export function paginate<Item>(items: Item[], cursor = '0'): Page<Item> {
  const end = Number(cursor) + PAGE_SIZE;
  return {
    results: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

export function isInPeriod(timestamp: string, period: Period): boolean {
  return countDaysSince(timestamp) < DAY_COUNT_BY_PERIOD[period];
}
