import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import {FakeDatabase} from './FakeDatabase';
import {Caller, type FakeRequest, type Handlers} from './FakeRequest';
import {RefusalError, refuse} from './refusals';
import {createAccountRoutes} from './routes/accountRoutes';
import {createApplicationRoutes} from './routes/applicationRoutes';
import {createBankRoutes} from './routes/bankRoutes';
import {createBookingRoutes} from './routes/bookingRoutes';
import {parcelRoutes} from './routes/parcelRoutes';
import {pickupRoutes} from './routes/pickupRoutes';
import {createPlaceRoutes} from './routes/placeRoutes';
import {createPlatformRoutes} from './routes/platformRoutes';
import {createReceivingRoutes} from './routes/receivingRoutes';
import {shelfRoutes} from './routes/shelfRoutes';
import {walletRoutes} from './routes/walletRoutes';

const UUID_PATTERN = /[\da-f-]{36}/;

/** The server, in memory. e2e/contract checks that both give the same answers. */
export function createFakeApiAdapter(): AxiosAdapter {
  const database = new FakeDatabase();
  const appHandlers: Handlers = {
    ...createAccountRoutes(database),
    ...createApplicationRoutes(),
    ...createBankRoutes(database),
    ...createBookingRoutes(database),
    ...createPlaceRoutes(database),
    ...createReceivingRoutes(database),
    ...parcelRoutes,
    ...pickupRoutes,
    ...shelfRoutes,
    ...walletRoutes,
  };
  const handlers: Record<
    string,
    (request: FakeRequest<never, never>) => unknown
  > = {...appHandlers, ...createPlatformRoutes(database)};

  function handleRequest({
    method = 'get',
    url = '',
    headers,
    params = {},
    data,
  }: InternalAxiosRequestConfig): unknown {
    const handler =
      handlers[
        `${method.toUpperCase()} ${url.replace(UUID_PATTERN, '{id}')}`
      ] ?? refuse('not_found');
    const token = String(headers.Authorization).replace('Token ', '');
    const request = {
      id: UUID_PATTERN.exec(url)?.[0] ?? '',
      body: typeof data === 'string' ? JSON.parse(data) : data,
      query: params,
      caller: new Caller(
        token,
        database.usersByToken.get(token),
        method !== 'get',
      ),
    };
    // The caller's types have already matched the body and query to the route.
    return handler(request as FakeRequest<never, never>);
  }

  return async config => {
    const response = {config, headers: {}, statusText: ''};
    try {
      // The copy keeps the app from seeing later changes to a row.
      return {
        ...response,
        status: 200,
        data: JSON.parse(JSON.stringify(handleRequest(config) ?? '')),
      };
    } catch (error) {
      if (error instanceof RefusalError) {
        throw new AxiosError(
          error.message,
          AxiosError.ERR_BAD_REQUEST,
          config,
          null,
          {...response, status: error.status, data: error.body},
        );
      }
      throw error;
    }
  };
}
