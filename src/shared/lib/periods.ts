import type {RequestQuery} from '@/shared/api/apiTypes';

export type Period = RequestQuery<'GET /parcels/counts'>['period'];

export const PERIODS: Period[] = ['day', 'week', 'month', 'year'];
