import {queryOptions, type UseQueryResult} from '@tanstack/react-query';

import type {Schemas} from '@/shared/api/apiTypes';
import {PERSISTED, useScreenQuery} from '@/shared/api/queries';

import {fetchApplication} from '../api/applicationApi';

export const applicationQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['application'],
  queryFn: fetchApplication,
});

export function useApplicationQuery(): UseQueryResult<
  Schemas['Application'] | null
> {
  return useScreenQuery(applicationQuery);
}
