import type {AxiosInstance} from 'axios';

import type {ResponseBody, Route} from '@/shared/api/apiTypes';
import {toRequestConfig, type RouteOptions} from '@/shared/api/routeRequest';

import type {DevRoutes} from './devRoutes';

/** Calls the dev server or the fake API from outside the app, for the preview panel and tests. */
export class DevClient {
  constructor(private readonly httpClient: AxiosInstance) {}

  async callDevApi<R extends keyof DevRoutes>(
    route: R,
    {id = '', input}: {id?: string; input?: DevRoutes[R]['input']} = {},
  ): Promise<DevRoutes[R]['output']> {
    const [method, path] = route.split(' ');
    const payload = method === 'GET' ? {params: input} : {data: input ?? {}};
    const response = await this.httpClient.request({
      method,
      url: path?.replace('{id}', id),
      ...payload,
    });
    return response.data;
  }

  async callApi<R extends Route>(
    route: R,
    {token, ...options}: RouteOptions<R> & {token?: string} = {},
  ): Promise<ResponseBody<R>> {
    const headers = token ? {Authorization: `Token ${token}`} : {};
    const response = await this.httpClient.request(
      toRequestConfig(route, {...options, headers}),
    );
    return response.data;
  }
}
