import type {AxiosRequestConfig} from 'axios';

import type {RequestBody, RequestQuery, Route} from './apiTypes';

export interface RouteOptions<R extends Route> extends Pick<
  AxiosRequestConfig,
  'headers' | 'onUploadProgress' | 'signal' | 'timeout'
> {
  id?: string;
  query?: RequestQuery<R>;
  body?: RequestBody<R>;
}

export function toRequestConfig<R extends Route>(
  route: R,
  {id = '', query, body, ...config}: RouteOptions<R>,
): AxiosRequestConfig {
  const [method, path] = route.split(' ');
  return {
    ...config,
    method,
    url: path?.replace('{id}', id),
    params: query,
    data: body,
  };
}
