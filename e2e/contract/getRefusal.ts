import type {AxiosError} from 'axios';

import type {Schemas} from '@/shared/api/apiTypes';

/** Returns the status and code of a refused request, such as `404 parcel_not_found`. */
export function getRefusal(request: Promise<unknown>) {
  return request.then(
    () => 'accepted',
    ({response}: AxiosError<Schemas['Error']>) =>
      [
        response?.status,
        response?.data.code,
        ...Object.keys(response?.data.fieldErrors ?? {}),
      ].join(' '),
  );
}
