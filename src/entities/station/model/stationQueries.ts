import type {UseQueryResult} from '@tanstack/react-query';

import type {Schemas} from '@/shared/api/apiTypes';
import {PERSISTED, useScreenQuery} from '@/shared/api/queries';

import {fetchStaff} from '../api/stationApi';

export function useStaffQuery(): UseQueryResult<Schemas['User'][]> {
  return useScreenQuery({
    ...PERSISTED,
    queryKey: ['staff'],
    queryFn: fetchStaff,
  });
}
