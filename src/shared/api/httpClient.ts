import axios, {type AxiosAdapter} from 'axios';

import {Emitter} from '@/shared/lib/Emitter';

import {toApiError} from './ApiError';
import type {ResponseBody, Route} from './apiTypes';
import {useNetworkStore} from './networkStatus';
import {toRequestConfig, type RouteOptions} from './routeRequest';

export const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = axios.create({timeout: REQUEST_TIMEOUT_MS});
const tokenRejections = new Emitter<void>();
let sessionToken: string | null = null;

export const onTokenRejected = tokenRejections.subscribe;

export function configureHttpClient(
  apiUrl: string,
  adapter?: AxiosAdapter,
): void {
  httpClient.defaults.baseURL = apiUrl;
  httpClient.defaults.adapter = adapter ?? axios.defaults.adapter;
}

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

/** Sends a request to the server. Every failure rejects with an ApiError. */
export async function callApi<R extends Route>(
  route: R,
  options: RouteOptions<R> = {},
): Promise<ResponseBody<R>> {
  const token = sessionToken;
  const headers = {
    ...options.headers,
    ...(token && {Authorization: `Token ${token}`}),
  };
  try {
    const response = await httpClient.request(
      toRequestConfig(route, {...options, headers}),
    );
    useNetworkStore.setState({isServerReachable: true});
    return response.data;
  } catch (cause) {
    const error = toApiError(cause);
    useNetworkStore.setState({isServerReachable: error.code !== 'unreachable'});
    // A late response to an earlier session must not end the current one.
    if (error.code === 'not_authenticated' && token === sessionToken) {
      tokenRejections.emit();
    }
    throw error;
  }
}
